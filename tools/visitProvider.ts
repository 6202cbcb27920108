/** Does a browser's part at the tests' OpenID provider, up to the form that it would post back. */
export async function logInAtProvider(url: string, email: string) {
  const cookies = new Map<string, string>();
  async function visit(address: string, body?: URLSearchParams) {
    const response = await fetch(new URL(address, url).href, {
      redirect: 'manual',
      headers: {
        cookie: [...cookies.values()].join('; '),
        'content-type': 'application/x-www-form-urlencoded',
      },
      ...(body && { method: 'POST', body: String(body) }),
    });
    for (const cookie of response.headers.getSetCookie())
      cookies.set(cookie.replace(/=.*/, ''), cookie.replace(/;.*/, ''));
    return { onward: response.headers.get('location') ?? '', page: await response.text() };
  }

  const login = await visit(url);
  const { page } = await visit((await visit(login.onward, new URLSearchParams({ email }))).onward);
  const fields = Object.fromEntries(
    [...page.matchAll(/name="(\w+)" value="([^"]*)"/g)].map((match) => match.slice(1)),
  );
  /** Posts the form, and gives the address to which the server then sends the browser. */
  const postBack = async (more = {}) =>
    (await visit(/action="([^"]+)"/.exec(page)?.[1] ?? '', new URLSearchParams({ ...fields, ...more })))
      .onward;
  return { idToken: fields.id_token as string, postBack };
}
