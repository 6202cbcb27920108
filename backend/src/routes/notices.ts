import * as z from 'zod';
import { field } from '@bowls/domain/common';
import { notice, noticeId, unreadNotices } from '@bowls/domain/notices';
import { countUnread, listNotices, markAllRead, markRead, markShown } from '../services/notices/list';
import type { Routes } from './types';

export const noticeRoutes: Routes = async (api, { context }) => {
  const id = noticeId.transform(Number);
  const body = z.object({ upTo: id });

  api.get(
    '/notifications',
    {
      schema: {
        summary: "The member's notices, newest first",
        querystring: z.object({ from: id.optional() }),
        response: { 200: field.listOf(notice) },
      },
    },
    ({ caller, query }) => listNotices(context, caller, query.from),
  );

  api.get(
    '/notifications/unread',
    {
      schema: {
        summary: 'How many notices are unread, in all or after one',
        querystring: z.object({ after: id.optional() }),
        response: { 200: unreadNotices },
      },
    },
    ({ caller, query }) => countUnread(context, caller, query.after),
  );

  api.put(
    '/notifications/:id/read',
    { schema: { summary: 'Mark a notice as read', params: z.object({ id }) } },
    ({ caller, params }) => markRead(context, caller, params.id),
  );

  api.put(
    '/notifications/read',
    { schema: { summary: 'Mark all notices up to one as read', body } },
    (request) => markAllRead(context, request.caller, request.body.upTo),
  );

  api.put(
    '/notifications/shown',
    { schema: { summary: 'Say that the app has shown notices up to one, so they need no email', body } },
    (request) => markShown(context, request.caller, request.body.upTo),
  );
};
