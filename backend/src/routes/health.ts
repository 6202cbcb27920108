import * as z from 'zod';
import { lastNoticeId } from '../database/notices/notices';
import type { Routes } from './types';

export const healthRoutes: Routes = async (api, { context }) => {
  api.get(
    '/health',
    {
      config: { public: true },
      schema: {
        summary: 'Answers 200 when the database does',
        response: { 200: z.object({ ok: z.literal(true) }) },
      },
    },
    async () => {
      await lastNoticeId(context.db);
      return { ok: true as const };
    },
  );
};
