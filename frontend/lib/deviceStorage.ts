// A phone runs one copy of the app, and never clears its storage to make room.

export function onWriteByOtherTab(_listener: (key: string, json: string | null) => void) {}

export function askToKeepStorage() {}
