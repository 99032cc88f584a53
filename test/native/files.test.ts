import { isUtf8 } from 'node:buffer';

import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceFiles } from '@/services/files/deviceFiles';

import { plugInNew } from '../fakes/nativeModules';
import { read } from '../importing/readWhole';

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
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: copy.uri, name: 'My steps.json' }],
  });
  return copy;
}

test('the share sheet gets text or a picture whole, over an earlier file of that name', async () => {
  expect(await (await shared('Zoë 🚶', 'utf8')).text()).toBe('Zoë 🚶');
  expect([...(await (await shared('iVBORw==', 'base64')).bytes())]).toEqual([137, 80, 78, 71]);
});

test('a picked file gives its own name, its size in bytes and its text, and backing out gives none', async () => {
  offer('Zoë');
  const picked = await deviceFiles.pick();
  expect([picked.name, picked.size, await picked.text()]).toEqual(['My steps.json', 4, 'Zoë']);
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceFiles.pick()).toBeNull();
});

test('an iPhone gives the text of a file that is not UTF-8, as Android does', async () => {
  // There text() is Swift's String(contentsOf:), which throws on such bytes.
  const strictText = jest.spyOn(File.prototype, 'text').mockImplementation(async function () {
    if (!isUtf8(this.bytesSync())) throw new Error('The text encoding can’t be determined');
    return this.textSync();
  });
  offer(Uint8Array.from(Buffer.from('Día,Pasos', 'latin1')));
  expect(await (await deviceFiles.pick()).text()).toBe('D\ufffda,Pasos');
  offer(Uint8Array.of(0x50, 0x4b, 3, 4, 0, 0xff));
  expect(read(await (await deviceFiles.pick()).text()).cause).toBe('notText');
  strictText.mockRestore();
});

test('temporary files are removed, also when there are none', async () => {
  const files = [await shared('{}', 'utf8'), offer('{}')];
  await deviceFiles.removeTemporary();
  await deviceFiles.removeTemporary();
  expect(files.map((file) => file.exists)).toEqual([false, false]);
});

describe('saving to a folder', () => {
  const backup = { name: 'b.json', mimeType: 'application/json', content: 'Zoë', encoding: 'utf8' };
  const folder = new Directory(Paths.document, 'Chosen');
  let picker;

  beforeEach(() => {
    folder.create({ intermediates: true });
    picker = jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
  });
  afterEach(() => {
    jest.restoreAllMocks();
    folder.delete();
  });

  test('is offered on Android alone', () => {
    plugInNew('ios');
    expect(deviceFiles.canSaveToFolder).toBe(false);
    plugInNew('android');
    expect(deviceFiles.canSaveToFolder).toBe(true);
  });

  test('puts the file there, where removing temporary files does not reach', async () => {
    expect(await deviceFiles.saveToFolder(backup)).toBe(true);
    await deviceFiles.removeTemporary();
    expect(await new File(folder, 'b.json').text()).toBe('Zoë');
  });

  test('tells backing out from a failure', async () => {
    picker.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PICKER_CANCELLED' }));
    expect(await deviceFiles.saveToFolder(backup)).toBe(false);
    picker.mockRejectedValue(Object.assign(new Error('No picker'), { code: 'ERR_UNEXPECTED' }));
    await expect(deviceFiles.saveToFolder(backup)).rejects.toThrow('No picker');
  });

  test('leaves no half file when the write fails', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('No space left');
    });
    await expect(deviceFiles.saveToFolder(backup)).rejects.toThrow('No space left');
    expect(folder.list()).toEqual([]);
  });
});
