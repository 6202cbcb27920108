/** A phone's app is one bundle, so it has no script to put off. */
export function loadSharedScriptWithScreens() {}
