import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { systemPrinting } from './printing';

const mockMoveFile = jest.fn();

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    move(destination, options) {
      mockMoveFile(this.uri, destination.uri, options);
    }
  },
}));

const DOCUMENT = { name: 'chart', html: '<p>Chart</p>', paperSize: 'a4' };

const createCodedError = (code) => Object.assign(new Error(code), { code });

test('the print dialog gets the HTML at the document’s paper size', async () => {
  await systemPrinting.printDocument(DOCUMENT);

  expect(printAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>Chart</p>', width: 595, height: 842 }),
  );
});

test('closing the print dialog is not an error', async () => {
  printAsync.mockRejectedValueOnce(createCodedError('ERR_PRINT_INCOMPLETE'));

  await expect(systemPrinting.printDocument(DOCUMENT)).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  printAsync.mockRejectedValueOnce(createCodedError('ERR_PRINTING_JOB_FAILED'));

  await expect(systemPrinting.printDocument(DOCUMENT)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

test('the PDF is shared under the document’s name', async () => {
  printToFileAsync.mockResolvedValueOnce({ uri: 'file:///cache/Print/0b1c.pdf' });

  await systemPrinting.sharePdf(DOCUMENT);

  expect(mockMoveFile).toHaveBeenCalledWith(
    'file:///cache/Print/0b1c.pdf',
    'file:///cache/chart.pdf',
    { overwrite: true },
  );
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/chart.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});
