import { getDocumentAsync } from 'expo-document-picker';

import type { FileExchange } from './FileExchange';

const downloads: string[] = [];

export const deviceFiles: FileExchange = {
  async share({ name, mimeType, content, encoding }) {
    const body =
      encoding === 'base64' ? Uint8Array.from(atob(content), (c) => c.charCodeAt(0)) : content;
    const href = URL.createObjectURL(new Blob([body], { type: mimeType }));
    downloads.push(href);
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },

  canSaveToFolder: false,
  saveToFolder: () => Promise.reject(new Error('A browser chooses the folder itself')),

  pick: async () => (await getDocumentAsync({ base64: false })).assets?.[0]?.file ?? null,

  removeTemporary: async () => downloads.splice(0).forEach(URL.revokeObjectURL),
};
