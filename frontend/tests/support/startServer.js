const { require: requireTypeScript } = require('tsx/cjs/api');

// The phone's screens are tested against the real server, as built by `npm run build`.
module.exports = async () => {
  const { serverProcess } = requireTypeScript('../../../tools/serverProcess.ts', module.filename);
  globalThis.server = await serverProcess();
  process.env.EXPO_PUBLIC_API_URL = globalThis.server.url;
};
