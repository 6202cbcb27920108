/** Without a push service, nothing can wake a web app that is closed. */
export async function collectInBackground() {}
