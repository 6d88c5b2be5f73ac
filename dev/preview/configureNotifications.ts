import type { PreviewDevice } from './previewDevice';

export async function configureNotifications(device: PreviewDevice): Promise<void> {}
