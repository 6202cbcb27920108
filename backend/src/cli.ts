#!/usr/bin/env node
import { program } from 'commander';
import { serve } from './commands/serve';

program.name('bowling-competition-manager');
program.command('serve', { isDefault: true }).description('serve the API and the web app').action(serve);

await program.parseAsync().catch((error: Error) => program.error(error.message));
