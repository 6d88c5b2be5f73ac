import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { createNativeImages } from './images';

const mockCacheFile = { bytes: jest.fn(), delete: jest.fn() };
const mockContext = { renderAsync: jest.fn(), resize: jest.fn(), release: jest.fn() };
jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockCacheFile) }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const URI = 'file:///cache/ImagePicker/1.jpeg';
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8);
const releaseImage = jest.fn();
const images = createNativeImages();

function resizeImageOfSize(width: number, height: number) {
  const saveAsync = async () => ({ uri: 'file:///cache/ImageManipulator/1.jpg' });
  mockContext.renderAsync.mockResolvedValue({ width, height, saveAsync, release: releaseImage });
  return images.resizeImage(URI, 512);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockCacheFile.bytes.mockResolvedValue(JPEG_BYTES);
});

test('picks from the library without asking for the camera', async () => {
  const assets = [{ uri: URI, width: 800, height: 800 }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

  expect(await images.pickPhoto('library')).toEqual({ status: 'picked', uri: URI });
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('reports a cancelled picker', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await images.pickPhoto('library')).toEqual({ status: 'cancelled' });
});

test('does not open the camera when its permission is denied', async () => {
  expect(await images.pickPhoto('camera')).toEqual({ status: 'denied' });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test.each([
  [4000, 3000, { width: 512 }],
  [3000, 4000, { height: 512 }],
])('resizes a %i by %i image by its long side only', async (width, height, expectedSize) => {
  expect(await resizeImageOfSize(width, height)).toEqual({ bytes: JPEG_BYTES, isResized: true });
  expect(mockContext.resize).toHaveBeenCalledWith(expectedSize);
});

test('does not enlarge a small image', async () => {
  expect(await resizeImageOfSize(100, 100)).toEqual({ bytes: JPEG_BYTES, isResized: false });
  expect(mockContext.resize).not.toHaveBeenCalled();
});

test('releases both bitmaps and deletes the cache file after a resize', async () => {
  await resizeImageOfSize(4000, 3000);

  expect(releaseImage).toHaveBeenCalledTimes(2);
  expect(mockCacheFile.delete).toHaveBeenCalledTimes(1);
});

test('releases the context of an image that cannot be decoded', async () => {
  mockContext.renderAsync.mockRejectedValue(new Error('Loading bitmap failed'));

  await expect(images.resizeImage(URI, 512)).rejects.toThrow('Loading bitmap failed');
  expect(mockContext.release).toHaveBeenCalledTimes(1);
});
