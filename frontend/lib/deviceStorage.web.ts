export const onWriteByOtherTab: typeof import('./deviceStorage').onWriteByOtherTab = (listener) =>
  window.addEventListener('storage', ({ key, newValue }) => key && listener(key, newValue));

/** Unless asked, a browser may clear a site's storage when the disk is short of room. Plain HTTP can't ask. */
export const askToKeepStorage = () => void navigator.storage?.persist();
