import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { hasCode } from '@/utils/errorCode';

import type { FileExchange } from './FileExchange';

const OUTGOING_FOLDER = 'Outgoing';
/** Where expo-document-picker copies what was picked. */
const PICKED_FOLDER = 'DocumentPicker';

const pickFolder = () =>
  Directory.pickDirectoryAsync().catch((error: unknown) => {
    if (hasCode(error, 'ERR_PICKER_CANCELLED')) return null;
    throw error;
  });

export const deviceFiles: FileExchange = {
  async share({ name, mimeType, content, encoding }) {
    const file = new File(Paths.cache, OUTGOING_FOLDER, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content, { encoding });
    await shareAsync(file.uri, { mimeType });
  },

  get canSaveToFolder() {
    return Platform.OS === 'android';
  },

  async saveToFolder({ name, mimeType, content, encoding }) {
    const folder = await pickFolder();
    if (!folder) return false;
    const file = folder.createFile(name, mimeType);
    try {
      file.write(content, { encoding });
    } catch (error) {
      // Half a file would pass for a backup.
      file.delete();
      throw error;
    }
    return true;
  },

  async pick() {
    // Messengers and drives relabel JSON files, so no type is filtered out.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const copy = new File(asset.uri);
    // On iOS, the file's own text() throws on bytes that are not Unicode.
    const text = async () => new TextDecoder().decode(await copy.bytes());
    return { name: asset.name, size: copy.size, text };
  },

  async removeTemporary() {
    for (const name of [OUTGOING_FOLDER, PICKED_FOLDER]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
