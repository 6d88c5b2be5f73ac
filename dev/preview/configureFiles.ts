import type { ImageAdapter } from '../../src/platform/images';
import { createIncomingFile, getFileName } from '../fakes/documents';
import { hasParameterValue, type PreviewDevice } from './previewDevice';

function pickBrowserFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function readBlob(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

export async function encodeJpeg(canvas: OffscreenCanvas): Promise<Uint8Array> {
  return readBlob(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 }));
}

const resizeImage: ImageAdapter['resizeImage'] = async (uri, maxDimension) => {
  const response = await fetch(uri);
  const image = await createImageBitmap(await response.blob());
  const scale = Math.min(1, maxDimension / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(Math.ceil(image.width * scale), Math.ceil(image.height * scale));
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return { bytes: await encodeJpeg(canvas), isResized: scale < 1 };
};

/** Connects the fakes to real files: pickers open the browser's, sharing downloads, and a dropped file is "Open with". */
export function configureFiles({ adapters, parameters }: PreviewDevice): void {
  const { files, images, documents } = adapters;
  const uriByPath = new Map<string, string>();

  files.getUri = (path) => {
    const uri = uriByPath.get(path) ?? URL.createObjectURL(new Blob([files.findBytes(path) ?? '']));
    uriByPath.set(path, uri);
    return uri;
  };

  images.resizeImage = resizeImage;
  images.pickPhoto = async (source) => {
    if (source === 'camera' && hasParameterValue(parameters, 'deny', 'camera')) return { status: 'denied' };
    const file = await pickBrowserFile('image/*');
    return file ? { status: 'picked', uri: URL.createObjectURL(file) } : { status: 'cancelled' };
  };

  documents.pickFile = async () => {
    const file = await pickBrowserFile('');
    return file && createIncomingFile({ name: file.name, bytes: await readBlob(file) });
  };
  documents.shareFile = async ({ path }) => {
    Object.assign(document.createElement('a'), { href: files.getUri(path), download: getFileName(path) }).click();
  };

  window.addEventListener('dragover', (event) => event.preventDefault());
  window.addEventListener('drop', async (event) => {
    event.preventDefault();
    const file = event.dataTransfer?.files[0];
    if (file) documents.openFile({ name: file.name, bytes: await readBlob(file) });
  });
}
