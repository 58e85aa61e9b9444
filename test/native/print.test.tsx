import { expect, jest, test } from '@jest/globals';
import { shareAsync } from 'expo-sharing';

import { sharePdf } from '@/device/print';

import { files } from './support/phone-files';

jest.mock('expo-print', () => ({
  async printToFileAsync({ html }: { html: string }) {
    const uri = 'file:///cache/Print/0c1f.pdf';
    jest.requireActual<{ files: typeof files }>('./support/phone-files').files.set(uri, html);
    return { uri };
  },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a report is printed, and shared as a PDF under its own name', async () => {
  await sharePdf({ html: '<h1>Harbour Loft</h1>', fileName: 'Report' });

  expect([...files]).toEqual([['file:///cache/Report.pdf', '<h1>Harbour Loft</h1>']]);
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/Report.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});
