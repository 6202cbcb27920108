import { fileURLToPath } from 'node:url';
import { buildApp } from '../app';
import { readConfig } from '../config';

export async function serve() {
  const config = readConfig(process.env);
  // The built server is in dist/server, beside dist/web.
  const { app } = await buildApp(config, { webRoot: fileURLToPath(new URL('../web', import.meta.url)) });
  const address = await app.listen({ port: config.PORT, host: config.HOST });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
  console.log(`Bowling Competition Manager is at ${address}`);
}
