import type { PrintDocument, PrintService } from '@/services/printing';

const FRAME_ID = 'print-frame';

/** In a browser expo-print ignores `html` and prints the app, so a hidden frame holds the page. */
function printInFrame({ html }: PrintDocument): Promise<void> {
  // The frame stays until the next print, since some browsers return from print() at once.
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.style.cssText = 'position: absolute; visibility: hidden';
  frame.srcdoc = html;
  return new Promise((resolve) => {
    frame.addEventListener('load', () => {
      frame.contentWindow?.print();
      resolve();
    });
    document.body.append(frame);
  });
}

/** A browser makes a PDF through its print dialog's "Save as PDF". */
export const browserPrinting: PrintService = {
  printDocument: printInFrame,
  sharePdf: printInFrame,
};
