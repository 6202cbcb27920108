import { expect, test } from 'vitest';
import { describeRoutes } from './support/openapi';
import { serverForFile } from './support/server';

const { app } = await serverForFile({}, { prepare: describeRoutes });

test('docs/openapi.json describes the routes as they are (npm run openapi writes it)', async () => {
  await expect(`${JSON.stringify(app.swagger(), null, 1)}\n`).toMatchFileSnapshot('../../docs/openapi.json');
});
