import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  name: string;
  size: number;
  arrayBuffer: () => Promise<ArrayBuffer>;
}

/** Any type of file, since systems disagree about what a CSV is. Undefined if the picker was closed. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const picked = (await getDocumentAsync()).assets?.[0];
  if (!picked) return undefined;
  const file = new File(picked.uri);
  return { name: picked.name, size: file.size, arrayBuffer: () => file.arrayBuffer() };
}
