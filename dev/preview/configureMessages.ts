import type { PreviewDevice } from './previewDevice';

export async function configureMessages(device: PreviewDevice): Promise<void> {}
