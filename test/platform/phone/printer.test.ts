import { addNativeFile, cacheUri, nativeFiles } from './native-file-system';

import { printAsync, printToFileAsync } from 'expo-print';

import { printer } from '../../../src/platform/phone/printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const options = { html: '<p>', paperSize: 'a4', marginPt: 36, targetPath: 'cache/a.pdf' } as const;

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async () => ({
    uri: addNativeFile(`${cacheUri}/Print/1.pdf`),
    numberOfPages: 1,
  }));
});

it.each([
  ['a4', 595, 842],
  ['letter', 612, 792],
] as const)('prints %s at %d by %d points', async (paperSize, width, height) => {
  await printer.printToFile({ ...options, paperSize });

  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width, height }));
});

it('moves the PDF to targetPath', async () => {
  await printer.printToFile(options);

  expect([...nativeFiles.keys()]).toEqual([`${cacheUri}/a.pdf`]);
});

it('deletes the partial PDF after a failure', async () => {
  jest.mocked(printToFileAsync).mockImplementationOnce(async () => {
    addNativeFile(`${cacheUri}/Print/1.pdf`);
    throw new Error('ENOSPC');
  });

  await expect(printer.printToFile(options)).rejects.toThrow('ENOSPC');
  expect(nativeFiles.size).toBe(0);
});

it('resolves when the preview is closed without printing', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(printer.previewPdf('cache/a.pdf')).resolves.toBeUndefined();
});

it('rejects when the preview cannot open', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(new Error('invalid URL'));

  await expect(printer.previewPdf('cache/a.pdf')).rejects.toThrow('invalid URL');
});
