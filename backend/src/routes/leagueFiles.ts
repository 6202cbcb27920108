import * as z from 'zod';
import { field } from '@bowls/domain/common';
import { importPreview, savedFixtures, season } from '@bowls/domain/league';
import { sendDownload } from '../http/sendDownload';
import { leagueCsv } from '../print/leagueCsv';
import { leaguePdf } from '../print/leaguePdf';
import { printItem } from '../services/items/printItem';
import { loadItem } from '../services/items/readItem';
import { previewImport, saveImport } from '../services/league/imports';
import { leagueView } from '../services/league/leagues';
import type { Routes } from './types';

export const leagueFileRoutes: Routes = async (api, { context }) => {
  const params = field.idParams;
  const upload = {
    params,
    consumes: ['application/octet-stream'],
    querystring: z.object({
      season: z.coerce.number().pipe(season).optional().describe('The year of dates that have none'),
    }),
    body: z
      .custom<Buffer>(Buffer.isBuffer, 'Send a CSV or xlsx file, or text, as application/octet-stream')
      .meta({ type: 'string', format: 'binary' }),
  };

  api.post(
    '/leagues/:id/import',
    {
      schema: {
        summary: 'Read a list of fixtures, saving nothing',
        ...upload,
        response: { 200: importPreview },
      },
    },
    ({ caller, params, query, body }) =>
      previewImport(context, caller, { leagueId: params.id, bytes: body, ...query }),
  );

  api.post(
    '/leagues/:id/import/save',
    {
      schema: {
        summary: 'Save a list of fixtures, whole or not at all',
        ...upload,
        response: { 200: savedFixtures },
      },
    },
    ({ caller, params, query, body }) =>
      saveImport(context, caller, { leagueId: params.id, bytes: body, ...query }),
  );

  api.get(
    '/leagues/:id/pdf',
    { schema: { summary: 'The table and fixtures, to print', params } },
    async (request, reply) => {
      const { name, body } = await printItem(
        context,
        request.caller,
        leagueView,
        request.params.id,
        leaguePdf,
      );
      return sendDownload(reply, name, 'pdf', body);
    },
  );

  api.get(
    '/leagues/:id/csv',
    { schema: { summary: 'The fixtures and results, for a spreadsheet', params } },
    async (request, reply) => {
      const league = await loadItem(context, request.caller, leagueView, request.params.id);
      return sendDownload(reply, league.name, 'csv', await leagueCsv(league));
    },
  );
};
