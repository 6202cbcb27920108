import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export async function shareFile(name: string, mimeType: string, bytes: ArrayBuffer) {
  const file = new File(Paths.cache, name);
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType });
}

export async function shareText(message: string) {
  await Share.share({ message });
}
