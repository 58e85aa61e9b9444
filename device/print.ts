import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Printable } from '@/contract/reports/shapes';

/** In points. Only iOS takes the margins from here: Android reads them from the page's own styles. */
const A4 = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

/** Prints a page to a PDF, and opens the share sheet with it. */
export async function sharePdf({ html, fileName }: Printable): Promise<void> {
  const printed = await printToFileAsync({ html, ...A4 });
  // It is printed under a random name, which whoever receives it would see.
  const named = new File(Paths.cache, `${fileName}.pdf`);
  await new File(printed.uri).move(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: fileName });
}
