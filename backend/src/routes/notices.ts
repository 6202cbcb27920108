import * as z from 'zod';
import { field } from '@bowls/domain/common';
import { notice, noticeId } from '@bowls/domain/notices';
import { listNotices } from '../services/notices/list';
import type { Routes } from './types';

export const noticeRoutes: Routes = async (api, { context }) => {
  api.get(
    '/notifications',
    {
      schema: {
        summary: "The member's notices, newest first",
        querystring: z.object({ from: noticeId.optional() }),
        response: { 200: field.listOf(notice) },
      },
    },
    (request) => listNotices(context, request.caller, request.query.from),
  );
};
