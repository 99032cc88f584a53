import { i18n, type MessageDescriptor } from '@lingui/core';

/** A table of texts for module level. Each is put into the app's language as it is read. */
export function translated<Key extends string>(messages: Record<Key, MessageDescriptor>) {
  const table = {} as Readonly<Record<Key, string>>;
  for (const [key, message] of Object.entries<MessageDescriptor>(messages)) {
    Object.defineProperty(table, key, { enumerable: true, get: () => i18n._(message) });
  }
  return table;
}

/** Takes a text from one of the data files that locales/build/dataExtractor.js reads. */
export const translateData = (english: string) => i18n._(english);
