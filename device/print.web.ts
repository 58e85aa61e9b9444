import type { Printable } from '@/contract/reports/shapes';

/** Opens the browser's print dialog on a page, where it can be saved as a PDF. */
export async function sharePdf({ html, fileName }: Printable): Promise<void> {
  const frame = document.createElement('iframe');
  // Some browsers print a blank page from a frame that is not laid out.
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((loaded) => {
    frame.addEventListener('load', loaded);
    document.body.append(frame);
  });

  // Browsers name the file after the tab, and not after the frame.
  const tabTitle = document.title;
  document.title = fileName;
  frame.contentWindow?.addEventListener('afterprint', () => {
    document.title = tabTitle;
    setTimeout(() => frame.remove());
  });
  frame.contentWindow?.print();
}
