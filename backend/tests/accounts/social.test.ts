import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { mailbox } from '../../../tools/mailbox';
import { logInAtProvider } from '../../../tools/visitProvider';
import { readConfig } from '../../src/config';
import { openIdServer } from '../support/openId';
import { client, newMember, serverForFile, startServer } from '../support/server';

const [local, pear, post] = await Promise.all([openIdServer(), openIdServer({ likeApple: true }), mailbox()]);
afterAll(() => Promise.all([local.close(), pear.close(), post.stop()]));

let minutesLater = 0;
beforeEach(() => void (minutesLater = 0));
const { url } = await serverForFile(
  { SIGN_IN_PROVIDERS: JSON.stringify([local.setting, pear.setting]), SMTP_URL: post.url },
  { now: () => new Date(Date.now() + minutesLater * 60_000) },
);
const stranger = client(url);
const newAddress = () => `${randomUUID()}@example.org`;
const start = (provider = 'local', app = 'web') => stranger.post('/auth/social/start', { provider, app });
const send = (body) => stranger.send('POST', '/auth/social', body);

const signed = (claims, key = local.privateKey, alg = 'RS256') =>
  new SignJWT(claims).setProtectedHeader({ alg, kid: 'only' }).sign(key);

/** A sign-in that would succeed, but for what `claims` and `sign` change. */
async function attempt(claims = {}, sign = signed) {
  const { nonce, nonceHash } = await start();
  const exp = Math.floor(Date.now() / 1000) + 3600;
  const usual = { iss: local.setting.issuer, aud: 'bowls', sub: randomUUID(), exp, nonce: nonceHash };
  const idToken = await sign({ ...usual, email: newAddress(), email_verified: true, ...claims });
  return { provider: 'local', idToken, nonce };
}

async function resetByEmail(email) {
  await stranger.post('/auth/reset-code', { email });
  await expect.poll(() => post.codeFor(email)).toBeDefined();
  return stranger.post('/auth/reset', { email, code: post.codeFor(email), password: 'a fresh password' });
}

test.each([
  ['local', 'web', '/signed-in', 'Pat Provider'],
  ['pear', 'phone', 'bowls://signed-in', 'Ann Apple'],
])(
  'a token from %s is passed to the %s app, and makes an account',
  async (provider, app, address, displayName) => {
    const email = newAddress();
    const { url: page, state, nonce } = await start(provider, app);
    const { postBack } = await logInAtProvider(page, email);
    const [returnedTo, fragment] = (
      await postBack({ user: '{"name":{"firstName":"Ann","lastName":"Apple"}}' })
    ).split('#');
    const answer = Object.fromEntries(new URLSearchParams(fragment));
    expect([returnedTo, answer.state]).toEqual([address, state]);

    const { body } = await send({ provider, nonce, ...answer });
    expect(await client(url, body.token).get('/me')).toMatchObject({
      email,
      displayName,
      hasPassword: false,
    });
  },
);

const otherKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey;
const tampered = async (claims) => {
  const [head, , signature] = (await signed(claims)).split('.');
  return [head, (await signed({ ...claims, sub: 'another' })).split('.')[1], signature].join('.');
};

test.each([
  ['signed with another key', {}, (claims) => signed(claims, otherKey)],
  ["signed with another provider's key", {}, (claims) => signed(claims, pear.privateKey)],
  ['signed with a shared secret', {}, (claims) => signed(claims, new Uint8Array(32), 'HS256')],
  ['not signed', {}, (claims) => new UnsecuredJWT(claims).encode()],
  ['changed after signing', {}, tampered],
  ['that is not a token', {}, () => 'bowls'],
  ['that is empty', {}, () => ''],
  ['from another issuer', { iss: pear.setting.issuer }],
  ['for another app', { aud: 'another' }],
  ['for another app as well', { aud: ['bowls', 'another'] }],
  ['that has expired', { exp: Math.floor(Date.now() / 1000) - 120 }],
  ['that never expires', { exp: undefined }],
  ['that is not valid yet', { nbf: Math.floor(Date.now() / 1000) + 1800 }],
  ['with no nonce', { nonce: undefined }],
  ['with a nonce that was not issued', { nonce: 'made up' }],
  ['about nobody', { sub: undefined }],
])('a token %s is refused', async (_, claims, sign?) => {
  expect(await send(await attempt(claims, sign))).toMatchObject({ status: 401, body: { code: 'bad_token' } });
});

test('a token is useless without the nonce that its app kept', async () => {
  const good = await attempt();
  for (const nonce of [undefined, (await start()).nonce])
    expect((await send({ ...good, nonce })).status).toBe(401);
  expect((await send(good)).status).toBe(200);
});

test('a token made for the nonce itself needs nothing else, but works once and only if it was issued', async () => {
  const alone = async (nonce) => ({ provider: 'local', idToken: (await attempt({ nonce })).idToken });
  const good = await alone((await start()).nonce);
  expect((await send(good)).status).toBe(200);
  expect((await send(good)).status).toBe(401);
  expect((await send(await alone('made up'))).status).toBe(401);
});

test('a nonce works once, even when sent five times together, and for 15 minutes', async () => {
  const [good, late] = [await attempt(), await attempt()];
  const answers = await Promise.all(Array.from({ length: 5 }, () => send(good)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401, 401]);
  minutesLater = 16;
  expect((await send(late)).status).toBe(401);
});

test('an identity is its issuer and subject, whatever its address becomes', async () => {
  const first = await send(await attempt({ sub: 'one' }));
  expect(first.body.user.displayName).toBe('New member');
  expect((await send(await attempt({ sub: 'one' }))).body.user).toEqual(first.body.user);

  const namesake = await attempt({ sub: 'one', iss: pear.setting.issuer }, (claims) =>
    signed(claims, pear.privateKey),
  );
  expect((await send({ ...namesake, provider: 'pear' })).body.user.id).not.toBe(first.body.user.id);
});

test('an identity joins an existing account only when both have proved the address', async () => {
  const { email, user } = await newMember(url);
  expect((await send(await attempt({ email }))).status).toBe(409);
  await resetByEmail(email);
  for (const email_verified of [false, 'false', undefined]) {
    expect((await send(await attempt({ email, email_verified }))).status).toBe(409);
  }
  expect((await send(await attempt({ email: email.toUpperCase() }))).body.user.id).toBe(user.id);
});

test("an identity that claimed someone else's address loses the account to its owner", async () => {
  const squatter = { sub: randomUUID(), email: newAddress(), email_verified: false };
  const { body } = await send(await attempt(squatter));
  await resetByEmail(squatter.email);
  expect((await client(url, body.token).send('GET', '/me')).status).toBe(401);
  expect((await send(await attempt(squatter))).status).toBe(409);
});

test('someone with no password can add one, or delete the account, without giving one', async () => {
  const [keeper, leaver] = [(await send(await attempt())).body, (await send(await attempt())).body];
  const credentials = { email: keeper.user.email, password: 'a first password' };
  expect((await stranger.send('POST', '/auth/email', credentials)).status).toBe(401);
  await client(url, keeper.token).put('/me/password', credentials);
  expect((await stranger.post('/auth/email', credentials)).user.hasPassword).toBe(true);
  expect((await client(url, leaver.token).send('POST', '/me/delete', {})).status).toBe(200);
});

test('only providers that are set up are offered or accepted, and they must share an address', async () => {
  expect(await stranger.get('/auth/options')).toEqual({
    mail: true,
    providers: [
      { id: 'local', name: 'Local ID', appleSheet: false },
      { id: 'pear', name: 'Pear', appleSheet: true },
    ],
  });
  expect((await send({ provider: 'google', idToken: 'x' })).status).toBe(422);
  expect((await send(await attempt({ email: undefined }))).body.code).toBe('no_email');
});

test('a provider that cannot be reached is named', async () => {
  const broken = { ...local.setting, issuer: `${local.setting.issuer}/nothing-here` };
  const server = await startServer({ SIGN_IN_PROVIDERS: JSON.stringify([broken]), LOG_LEVEL: 'silent' });
  const answer = await client(server.url)
    .send('POST', '/auth/social/start', { provider: 'local', app: 'web' })
    .finally(server.close);
  expect(answer).toMatchObject({ status: 503, body: { message: expect.stringContaining('Local ID') } });
});

test.each([
  ['google', /JSON list/],
  [JSON.stringify([{ ...local.setting, issuer: 'http://id.example.org' }]), /https/],
  [JSON.stringify([local.setting, local.setting]), /same id/],
])('a faulty provider setting stops the server starting (%#)', (SIGN_IN_PROVIDERS, message) => {
  expect(() => readConfig({ SIGN_IN_PROVIDERS })).toThrow(message);
});
