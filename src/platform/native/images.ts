import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { createSerialQueue } from '../../domain/serialQueue';
import type { ImageAdapter } from '../images';
import { consumeCacheFile } from './cacheFiles';

const JPEG_QUALITY = 0.8;

async function encodeJpeg(image: ImageRef): Promise<Uint8Array> {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return consumeCacheFile(uri);
}

const resizeImage: ImageAdapter['resizeImage'] = async (uri, maxDimension) => {
  const context = ImageManipulator.manipulate(uri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    original = await context.renderAsync();
    if (Math.max(original.width, original.height) > maxDimension) {
      // One dimension only: two would distort the image.
      context.resize(original.width >= original.height ? { width: maxDimension } : { height: maxDimension });
      resized = await context.renderAsync();
    }
    return { bytes: await encodeJpeg(resized ?? original), isResized: resized !== undefined };
  } finally {
    resized?.release();
    original?.release();
    context.release();
  }
};

export function createNativeImages(): ImageAdapter {
  // Each image is decoded at full size, so only one is in memory at a time.
  const enqueue = createSerialQueue();
  return {
    async pickPhoto(source) {
      if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return { status: 'denied' };
      const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
      const { assets } = await launchPicker({ mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] });
      return assets?.[0] ? { status: 'picked', uri: assets[0].uri } : { status: 'cancelled' };
    },
    resizeImage: (uri, maxDimension) => enqueue(() => resizeImage(uri, maxDimension)),
  };
}
