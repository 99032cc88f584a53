import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceFiles } from '@/services/files/deviceFiles';

// expo-file-system brings its own in-memory disk.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

async function shared(content, encoding) {
  await deviceFiles.share({ name: 'out', mimeType: 'image/png', content, encoding });
  const [uri, options] = shareAsync.mock.lastCall;
  expect(options).toEqual({ mimeType: 'image/png' });
  return new File(uri);
}

function offer(text) {
  const copy = new File(Paths.cache, 'DocumentPicker', 'picked.json');
  copy.create({ intermediates: true, overwrite: true });
  copy.write(text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri }] });
  return copy;
}

test('the share sheet gets text or a picture whole, over an earlier file of that name', async () => {
  expect(await (await shared('Zoë 🚶', 'utf8')).text()).toBe('Zoë 🚶');
  expect([...(await (await shared('iVBORw==', 'base64')).bytes())]).toEqual([137, 80, 78, 71]);
});

test('a picked file gives its size in bytes and its text, and backing out gives none', async () => {
  offer('Zoë');
  const picked = await deviceFiles.pick();
  expect([picked.size, await picked.text()]).toEqual([4, 'Zoë']);
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceFiles.pick()).toBeNull();
});

test('temporary files are removed, also when there are none', async () => {
  const files = [await shared('{}', 'utf8'), offer('{}')];
  await deviceFiles.removeTemporary();
  await deviceFiles.removeTemporary();
  expect(files.map((file) => file.exists)).toEqual([false, false]);
});
