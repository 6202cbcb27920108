import { field } from '@bowls/domain/common';
import { sendDownload } from '../http/sendDownload';
import { resultsFile, sheetFile } from '../services/knockout/files';
import type { Routes } from './types';

const FILES = [
  { file: 'sheet', type: 'pdf', summary: 'The draw as a sheet for the notice board', make: sheetFile },
  { file: 'results', type: 'csv', summary: 'Every tie and its result, for a spreadsheet', make: resultsFile },
] as const;

export const knockoutFileRoutes: Routes = async (api, { context }) => {
  for (const { file, type, summary, make } of FILES) {
    api.get(
      `/competitions/:id/${file}.${type}`,
      { schema: { summary, params: field.idParams } },
      async (request, reply) => {
        const { name, body } = await make(context, request.caller, request.params.id);
        return sendDownload(reply, name, type, body);
      },
    );
  }
};
