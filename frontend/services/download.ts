import { shareFile } from '@/lib/share';
import { request } from './api';

const TYPES = { pdf: 'application/pdf', csv: 'text/csv' };

/** Fetches a file from the API and hands it to the share sheet, or to the browser's downloads. */
export async function download(url: string, name: string, type: keyof typeof TYPES) {
  const bytes = await request<ArrayBuffer>({ method: 'GET', url, responseType: 'arraybuffer' });
  await shareFile(`${name.replace(/[^\p{L}\p{N}]+/gu, ' ').trim() || 'bowls'}.${type}`, TYPES[type], bytes);
}
