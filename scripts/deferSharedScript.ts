import { readFile, writeFile } from 'node:fs/promises';

/**
 * Expo gathers whatever two screens share into one script, and makes the page wait for it. Sign in needs none
 * of it, so the page only names it, and frontend/lib/sharedScript.web.ts fetches it.
 */
export async function deferSharedScript(page: string) {
  const html = await readFile(page, 'utf8');
  const [tag, path] = /<script src="([^"]*__common-[^"]*)" defer><\/script>/.exec(html) ?? [];
  if (!tag) throw new Error(`${page} names no shared script. Has Expo changed how it splits bundles?`);
  await writeFile(
    page,
    html.replace(tag, '').replace('</head>', `<meta name="shared-script" content="${path}"></head>`),
  );
}
