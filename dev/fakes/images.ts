import type { ImageAdapter } from '../../src/platform/images';
import type { FakeEnvironment } from './environment';
import { FAKE_FILE_URI_PREFIX } from './fileStore';

const PICKED_PHOTO_URI = 'file:///cache/picked.jpg';
const PICKED_PHOTO_DIMENSION = 4000;

export interface FakeImages extends ImageAdapter {
  isCameraDenied: boolean;
}

/** Has no codec: it treats the byte count of an image as its long side, so resizing truncates it. */
export function createFakeImages({ dialogs, files }: FakeEnvironment): FakeImages {
  const images: FakeImages = {
    isCameraDenied: false,
    async pickPhoto(source) {
      if (source === 'camera' && images.isCameraDenied) return { status: 'denied' };
      const choice = await dialogs.showDialog({
        title: 'Photo picker',
        details: { source },
        choices: ['Choose', 'Cancel'],
      });
      return choice === 'Choose' ? { status: 'picked', uri: PICKED_PHOTO_URI } : { status: 'cancelled' };
    },
    async resizeImage(uri, maxDimension) {
      const bytes =
        uri === PICKED_PHOTO_URI
          ? new Uint8Array(PICKED_PHOTO_DIMENSION)
          : await files.readBytes(uri.slice(FAKE_FILE_URI_PREFIX.length));
      return { bytes: bytes.slice(0, maxDimension), isResized: bytes.length > maxDimension };
    },
  };
  return images;
}
