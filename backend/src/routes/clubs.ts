import { club, clubSearch, newClub } from '@bowls/domain/clubs';
import { field, searchKey } from '@bowls/domain/common';
import { searchClubs } from '../database/clubs/clubs';
import { clubsOf, createClub, getClub, setFollowing } from '../services/clubs/clubs';
import type { Routes } from './types';

export const clubRoutes: Routes = async (api, { context }) => {
  const params = field.idParams;
  const clubs = { 200: field.listOf(club) };

  api.get(
    '/clubs',
    { schema: { summary: 'Find clubs by part of a name', querystring: clubSearch, response: clubs } },
    async ({ query }) => ({ items: await searchClubs(context.db, searchKey(query.q)) }),
  );

  api.post(
    '/clubs',
    { schema: { summary: 'Create a club', body: newClub, response: { 200: club } } },
    (request) => createClub(context, request.caller, request.body),
  );

  api.get('/clubs/:id', { schema: { summary: 'A club', params, response: { 200: club } } }, (request) =>
    getClub(context, request.params.id),
  );

  api.get(
    '/me/clubs',
    { schema: { summary: 'Followed clubs and their associations', response: clubs } },
    (request) => clubsOf(context, request.caller),
  );

  api.put('/clubs/:id/follow', { schema: { summary: 'Follow a club', params } }, (request) =>
    setFollowing(context, request.caller, request.params.id, true),
  );

  api.delete('/clubs/:id/follow', { schema: { summary: 'Stop following a club', params } }, (request) =>
    setFollowing(context, request.caller, request.params.id, false),
  );
};
