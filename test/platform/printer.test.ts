import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { createPrinter } from '../../src/platform/printer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf' })) }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

function printedFile(bytes: () => Promise<Uint8Array>) {
  const file = { bytes, delete: jest.fn() };
  jest.mocked(File).mockImplementation(() => file as never);
  return file;
}

test('prints on US Letter with room for the footer, and leaves no copy in the cache', async () => {
  const file = printedFile(async () => Uint8Array.of(1, 2, 3));
  expect(await createPrinter().renderPdf('<p>Report</p>')).toEqual(Uint8Array.of(1, 2, 3));
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Report</p>',
    width: 612,
    height: 792,
    margins: expect.objectContaining({ bottom: 64 }),
    textZoom: 100,
  });
  expect(File).toHaveBeenCalledWith('file:///cache/Print/1.pdf');
  expect(file.delete).toHaveBeenCalled();
});

test('removes the printed file even when it cannot be read', async () => {
  const file = printedFile(() => Promise.reject(new Error('Out of memory')));
  await expect(createPrinter().renderPdf('<p>Report</p>')).rejects.toThrow('Out of memory');
  expect(file.delete).toHaveBeenCalled();
});
