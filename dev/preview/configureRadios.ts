import type { PreviewDevice } from './previewDevice';

export async function configureRadios(device: PreviewDevice): Promise<void> {}
