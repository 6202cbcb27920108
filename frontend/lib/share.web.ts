import { toast } from '@/store/toasts';

export async function shareFile(name: string, type: string, bytes: ArrayBuffer) {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

/** Desktop browsers mostly have no share sheet, so there the text is copied. */
export async function shareText(text: string) {
  if (navigator.share) return navigator.share({ text }).catch(() => {});
  await (await import('expo-clipboard')).setStringAsync(text);
  toast.good('Copied. Paste it into an email or a message.');
}
