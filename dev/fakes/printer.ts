import type { PrintDocument, PrinterAdapter } from '../../src/platform/printer';
import type { FakeEnvironment } from './environment';

export interface FakePrinter extends PrinterAdapter {
  /** The documents whose dialog the user confirmed, oldest first. */
  printedDocuments: PrintDocument[];
  /** The inputs of `renderPdf`, oldest first. */
  renderedDocuments: PrintDocument[];
}

/** The fake has no layout engine, so its PDF is one page of the right size that says so. */
function createNoticePdf({ page }: PrintDocument): Uint8Array {
  const content = `BT /F1 12 Tf 72 ${page.height - 72} Td (Only a phone renders this PDF. In a browser, use Print.) Tj ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${page.width} ${page.height}] /Contents 4 0 R
      /Resources << /Font << /F1 << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >> >> >>`,
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return new TextEncoder().encode(body + crossReferences + trailer);
}

export function createFakePrinter({ dialogs }: FakeEnvironment): FakePrinter {
  const printedDocuments: PrintDocument[] = [];
  const renderedDocuments: PrintDocument[] = [];
  let isDialogOpen = false;
  return {
    printedDocuments,
    renderedDocuments,
    async printDocument(document) {
      if (isDialogOpen) throw new Error('Another print request is already in progress');
      isDialogOpen = true;
      const choice = await dialogs.showDialog({
        title: 'Print dialog',
        details: { paper: `${document.page.width} × ${document.page.height} pt` },
        choices: ['Print', 'Cancel'],
      });
      isDialogOpen = false;
      if (choice === 'Print') printedDocuments.push(document);
    },
    async renderPdf(document) {
      renderedDocuments.push(document);
      return createNoticePdf(document);
    },
  };
}
