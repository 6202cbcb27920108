// Runs a command with a scratch server's address as its last argument.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { serverProcess } from './serverProcess';

const [command = '', ...rest] = process.argv.slice(2);
const server = await serverProcess({ DATABASE_URL: process.env.DATABASE_URL ?? '' });
const [code] = await once(spawn(command, [...rest, server.url], { stdio: 'inherit' }), 'exit');
await server.close();
process.exitCode = code ?? 1;
