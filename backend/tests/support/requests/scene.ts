import { afterAll } from 'vitest';
import { mailbox } from '../../../../tools/mailbox';
import { openIdServer } from '../openId';
import { affiliate, client, makeAdmin, newClub, newMember, serverForFile } from '../server';

/** Await it at the top of a test file: a server with mail and a provider, so that every route can succeed. */
export async function serverForEveryRoute(settings = {}, options = {}) {
  const [provider, post] = await Promise.all([openIdServer(), mailbox()]);
  afterAll(() => Promise.all([provider.close(), post.stop()]));
  const routes: string[] = [];
  const server = await serverForFile(
    { SIGN_IN_PROVIDERS: JSON.stringify([provider.setting]), SMTP_URL: post.url, ...settings },
    {
      ...options,
      prepare: async (app) =>
        app.addHook('onRoute', ({ method, url, schema }) => {
          if (method !== 'HEAD' && !schema?.hide) routes.push(`${method} ${url.replace(/^\/api/, '')}`);
        }),
    },
  );

  /** A new club in an association, with one caller of every standing. */
  async function newScene() {
    const { url } = server;
    const [ours, other, county, formerAdmin] = await Promise.all([
      newClub(url),
      newClub(url),
      newClub(url, { type: 'association' }),
      newMember(url),
    ]);
    await affiliate(ours, county);
    await makeAdmin(ours, formerAdmin);
    await ours.admin.delete(`/clubs/${ours.club.id}/admins/${formerAdmin.user.id}`);
    const callers = {
      stranger: client(url),
      bowler: ours.bowler,
      otherClubsAdmin: other.admin,
      associationAdmin: county.admin,
      removedAdmin: formerAdmin,
      admin: ours.admin,
    };
    return { ...ours, county, callers, url, post, context: server.context };
  }

  return { ...server, routes, newScene };
}
