import { execSync } from 'node:child_process';
import { installedBrowser } from '../tools/browser';

if (!installedBrowser()) execSync('npx playwright install chromium', { stdio: 'inherit' });
