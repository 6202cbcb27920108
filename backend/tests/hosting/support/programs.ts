import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, onTestFinished } from 'vitest';

async function onLoopback(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server.address().port;
}

export async function freePort() {
  const server = createServer();
  const port = await onLoopback(server);
  await promisify(server.close.bind(server))();
  return port;
}

// Debian keeps PostgreSQL's programs off the PATH.
const DEBIAN = '/usr/lib/postgresql';
const postgresProgram = (name) =>
  existsSync(DEBIAN) ? join(DEBIAN, String(Math.max(...readdirSync(DEBIAN).map(Number))), 'bin', name) : name;

/** A PostgreSQL server for one test file, which may stop and start it. */
export async function postgresForFile() {
  const folder = mkdtempSync(join(tmpdir(), 'bowls-postgres-'));
  // PostgreSQL refuses to run as root.
  const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  const owner = process.getuid() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : {};
  if (owner.uid) chownSync(folder, owner.uid, owner.gid);
  async function run(name, ...args) {
    const options = { ...owner, cwd: folder, stdio: ['ignore', 'ignore', 'inherit'] };
    const [code] = await once(spawn(postgresProgram(name), ['-D', 'data', ...args], options), 'exit');
    if (code !== 0) throw new Error(`${name} ended with code ${code}`);
  }

  const port = await freePort();
  const start = () => run('pg_ctl', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ${folder}`, 'start');
  const stop = (mode) => run('pg_ctl', '-m', mode, 'stop');
  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  afterAll(async () => {
    await stop('immediate');
    rmSync(folder, { recursive: true });
  });
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, start, stop };
}

/** Stands between a server and its database. While `silent` it swallows everything, as a cut cable would. */
export async function cableTo(databaseUrl) {
  const url = new URL(databaseUrl);
  const port = Number(url.port);
  const cable = { silent: false, url: '' };
  const server = createServer((near) => {
    const far = connect(port, '127.0.0.1');
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      from.on('data', (bytes) => cable.silent || to.write(bytes));
      from.on('error', () => {}).on('close', () => to.destroy());
    }
  });
  url.port = String(await onLoopback(server));
  onTestFinished(() => void server.close());
  return Object.assign(cable, { url: url.href });
}
