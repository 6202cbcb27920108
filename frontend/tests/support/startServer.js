const { require: requireTypeScript } = require('tsx/cjs/api');

// The phone's screens are tested against the real server, as built by `npm run build`.
module.exports = async () => {
  const { serverProcess } = requireTypeScript('../../../tools/serverProcess.ts', module.filename);
  const { openIdServer } = requireTypeScript('../../../backend/tests/support/openId.ts', module.filename);
  globalThis.providers = await Promise.all([openIdServer(), openIdServer({ likeApple: true })]);
  const SIGN_IN_PROVIDERS = JSON.stringify(globalThis.providers.map(({ setting }) => setting));
  globalThis.server = await serverProcess({ SIGN_IN_PROVIDERS });
  process.env.EXPO_PUBLIC_API_URL = globalThis.server.url;
};
