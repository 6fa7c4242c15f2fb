import { addNativeFile, cacheUri, nativeFiles } from './native-file-system';

import { createDocumentPicker } from '../../../src/platform/phone/document-picker';
import { createPickedFileStore } from '../../../src/platform/phone/picked-file-store';
import { setPlatform } from './set-platform';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const { getDocumentAsync } = jest.requireMock('expo-document-picker');

function pickFile() {
  return createDocumentPicker(createPickedFileStore()).pickFile();
}

it('returns null on cancellation', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await pickFile()).toBeNull();
});

it('returns the content URI without a copy on Android', async () => {
  setPlatform('android');
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: 'content://downloads/1' }] });

  expect(await pickFile()).toEqual({ uri: 'content://downloads/1' });
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
});

it("moves the picker's copy to the picked file store on iOS", async () => {
  setPlatform('ios');
  const uri = addNativeFile(`${cacheUri}/DocumentPicker/1.bin`);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri }] });

  await pickFile();

  expect([...nativeFiles.keys()]).toEqual([expect.stringContaining('/picked-files/')]);
});
