import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createPrinter } from '@/device/printer';
import { disk } from '@/test/phone/doubles/file-system';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(async () => {}),
  printToFileAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const report = { fileName: 'sussex.pdf', html: '<h1>Sussex</h1>' };

test.each([
  ['en-GB', 842],
  ['en-US', 792],
  ['fr-CA', 792],
])('prints on the paper of %s', async (locale, height) => {
  await createPrinter(locale).print(report);
  expect(printAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ html: report.html, height, textZoom: 100 }),
  );
});

test('closing the print dialog is no error, but a failed job is', async () => {
  jest
    .mocked(printAsync)
    .mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' })
    .mockRejectedValueOnce(new Error('Jammed'));
  await expect(createPrinter('en-GB').print(report)).resolves.toBeUndefined();
  await expect(createPrinter('en-GB').print(report)).rejects.toThrow('Jammed');
});

test('shares the PDF under its own name, as often as asked', async () => {
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    disk.files.set('file:///cache/Print/77.pdf', new Uint8Array(1));
    return { uri: 'file:///cache/Print/77.pdf', numberOfPages: 1 };
  });
  await createPrinter('en-GB').sharePdf(report);
  await createPrinter('en-GB').sharePdf(report);
  expect([...disk.files.keys()]).toEqual(['file:///cache/sussex.pdf']);
  expect(shareAsync).toHaveBeenLastCalledWith(
    'file:///cache/sussex.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});
