import { hasParameterValue, type PreviewDevice } from './previewDevice';

function printInBrowser(html: string): void {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.addEventListener('load', () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  });
  document.body.append(frame);
}

/** Passes each confirmed print job to the browser's own dialog, and applies `?fail=print`. */
export async function configurePrinter({ adapters: { printer }, parameters }: PreviewDevice): Promise<void> {
  const { printDocument } = printer;
  printer.printDocument = async (document) => {
    if (hasParameterValue(parameters, 'fail', 'print')) throw new Error('The URL parameter fail=print is set');
    await printDocument(document);
    for (const { html } of printer.printedDocuments.splice(0)) printInBrowser(html);
  };
}
