import { File, Paths } from 'expo-file-system';
import { type FilePrintOptions, printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PaperSize, PrintDocument, PrintService } from '@/services/printing';

/** In points. */
const PAPER_DIMENSIONS: Record<PaperSize, { width: number; height: number }> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

function toPrintOptions({ html, paperSize }: PrintDocument): FilePrintOptions {
  // Without `textZoom`, Android scales the page by the system's text size and it overflows.
  return { html, ...PAPER_DIMENSIONS[paperSize], textZoom: 100 };
}

/** iOS rejects with this code when the print dialog is closed without printing. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const systemPrinting: PrintService = {
  async printDocument(document) {
    try {
      await printAsync(toPrintOptions(document));
    } catch (error) {
      if (!isCancellation(error)) throw error;
    }
  },
  async sharePdf(document) {
    // expo-print names the file with a UUID, which the recipient would see.
    const { uri } = await printToFileAsync(toPrintOptions(document));
    const namedFile = new File(Paths.cache, `${document.name}.pdf`);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
