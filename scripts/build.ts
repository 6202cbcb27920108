import { buildServer } from './buildServer';
import { buildWeb } from './buildWeb';
import { whenStale } from './whenStale';

const SHARED = ['package-lock.json', 'scripts', 'domain/src'];
const [only] = process.argv.slice(2);

if (only !== 'web') await whenStale('server', [...SHARED, 'package.json', 'backend/src'], buildServer);
if (only !== 'server') await whenStale('web', [...SHARED, 'frontend'], buildWeb);
