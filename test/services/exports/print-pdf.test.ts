import { CancelledError } from '../../../src/domain/errors';
import type { PrintOptions } from '../../../src/platform/documents';
import { printPdf, printTimeoutMs } from '../../../src/services/exports/print-pdf';

const printOptions: PrintOptions = {
  html: '',
  paperSize: 'a4',
  marginPt: 0,
  targetPath: 'cache/a',
};

function createUnresponsivePrinter() {
  return { printToFile: jest.fn(() => new Promise<void>(() => undefined)), previewPdf: jest.fn() };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('rejects if the print call never returns', async () => {
  const result = printPdf(createUnresponsivePrinter(), printOptions, {}).catch((error) => error);

  await jest.advanceTimersByTimeAsync(printTimeoutMs);

  expect(await result).toMatchObject({ title: 'The PDF could not be created' });
});

it('does not start a call while another is running', async () => {
  const printer = createUnresponsivePrinter();

  void printPdf(printer, printOptions, {});
  void printPdf(printer, printOptions, {});
  await jest.advanceTimersByTimeAsync(printTimeoutMs - 1);

  expect(printer.printToFile).toHaveBeenCalledTimes(1);
});

it('prints again after a timeout', async () => {
  const printer = createUnresponsivePrinter();
  const firstResult = printPdf(printer, printOptions, {}).catch((error) => error);
  await jest.advanceTimersByTimeAsync(printTimeoutMs);
  await firstResult;
  printer.printToFile.mockResolvedValue();

  await expect(printPdf(printer, printOptions, {})).resolves.toBeUndefined();
});

it('rejects at once when cancelled during the print call', async () => {
  const controller = new AbortController();
  const result = printPdf(createUnresponsivePrinter(), printOptions, { signal: controller.signal });
  await jest.advanceTimersByTimeAsync(1);

  controller.abort();

  await expect(result).rejects.toThrow(CancelledError);
});
