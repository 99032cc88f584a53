import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from './FileExchange';

const OUTGOING_FOLDER = 'Outgoing';
/** Where expo-document-picker copies what was picked. */
const PICKED_FOLDER = 'DocumentPicker';

export const deviceFiles: FileExchange = {
  async share({ name, mimeType, content, encoding }) {
    const file = new File(Paths.cache, OUTGOING_FOLDER, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content, { encoding });
    await shareAsync(file.uri, { mimeType });
  },

  async pick() {
    // Messengers and drives relabel JSON files, so no type is filtered out.
    const asset = (await getDocumentAsync()).assets?.[0];
    return asset ? new File(asset.uri) : null;
  },

  async removeTemporary() {
    for (const name of [OUTGOING_FOLDER, PICKED_FOLDER]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
