import type { PreviewDevice } from './previewDevice';

export async function configurePrinter(device: PreviewDevice): Promise<void> {}
