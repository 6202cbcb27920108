import { Directory, File, Paths } from 'expo-file-system';
import { type Signatures, UNSIGNED } from '@bowls/domain/scorecards';

const folderOf = (userId: string) => new Directory(Paths.document, 'signatures', userId);
const fileOf = (userId: string, name: string) => new File(folderOf(userId), `${name}.json`);

/** A file for each signed card, since a few hundred signatures would fill AsyncStorage. */
export const signatureShelf = {
  async read(userId: string, name: string): Promise<Signatures> {
    const file = fileOf(userId, name);
    return file.exists ? JSON.parse(await file.text()) : UNSIGNED;
  },
  async write(userId: string, name: string, signatures: Signatures) {
    folderOf(userId).create({ intermediates: true, idempotent: true });
    fileOf(userId, name).write(JSON.stringify(signatures));
  },
  async remove(userId: string, name: string) {
    const file = fileOf(userId, name);
    if (file.exists) file.delete();
  },
  async removeAll(userId: string) {
    const folder = folderOf(userId);
    if (folder.exists) folder.delete();
  },
};
