import { OUTGOING_PHOTO_MAX_DIMENSION } from '../../src/domain/limits';
import type { ImageAdapter } from '../../src/platform/images';
import { concatBytes } from '../../src/protocol/support/bytes';
import type { RadioConditions } from '../fakes/radios/conditions';
import type { Medium } from '../fakes/radios/frames';
import { hasParameterValue, type PreviewDevice } from './previewDevice';

const PHONE_BYTES_PER_SECOND = 10_000;
const SLOW_BYTES_PER_SECOND = 2000;
const LOSSY_RATE = 0.2;
const PHOTO_PADDING_BYTE_COUNT = 2_000_000;

/** Unlike timers, the messages of a BroadcastChannel are not throttled in a background tab. */
function createBroadcastMedium(): Medium {
  const channel = new BroadcastChannel('cardshelf-radio');
  return {
    emit: (transmission) => channel.postMessage(transmission),
    subscribe(listener) {
      const handleMessage = (event: MessageEvent): void => listener(event.data);
      channel.addEventListener('message', handleMessage);
      return () => channel.removeEventListener('message', handleMessage);
    },
  };
}

/** Pads each outgoing photo, so that a sample book passes 50 MB. Decoders ignore the bytes after a JPEG's end. */
function padOutgoingPhotos(images: ImageAdapter): void {
  const { resizeImage } = images;
  images.resizeImage = async (uri, maxDimension) => {
    const image = await resizeImage(uri, maxDimension);
    if (maxDimension !== OUTGOING_PHOTO_MAX_DIMENSION) return image;
    return { bytes: concatBytes([image.bytes, new Uint8Array(PHOTO_PADDING_BYTE_COUNT)]), isResized: true };
  };
}

/**
 * Puts all tabs in range of each other and on one simulated Wi-Fi network. It applies `?off=bluetooth,wifi,location`,
 * `?deny=bluetooth`, `?photos=large` and `?radio=slow,lossy,isolated,unreachable,noAdvertising,unsupported`.
 */
export async function configureRadios({ adapters, parameters, deviceNumber }: PreviewDevice): Promise<void> {
  const { radio, images } = adapters;
  const isOff = (value: string): boolean => hasParameterValue(parameters, 'off', value);
  const hasFault = (value: string): boolean => hasParameterValue(parameters, 'radio', value);
  const conditions: Partial<RadioConditions> = {
    isSupported: !hasFault('unsupported'),
    isPermissionDenied: hasParameterValue(parameters, 'deny', 'bluetooth'),
    isLocationOff: isOff('location'),
    canAdvertise: !hasFault('noAdvertising'),
    rssi: -20 - 15 * deviceNumber,
    bytesPerSecond: hasFault('slow') ? SLOW_BYTES_PER_SECOND : PHONE_BYTES_PER_SECOND,
    lossRate: hasFault('lossy') ? LOSSY_RATE : 0,
    failingConnectCount: hasFault('unreachable') ? Infinity : 0,
    wifiAddress: isOff('wifi') ? null : `192.168.1.${10 + deviceNumber}`,
    canOpenTcp: !hasFault('isolated'),
    canAcceptTcp: !hasFault('isolated'),
  };
  Object.assign(radio.conditions, conditions);
  radio.setPoweredOn(!isOff('bluetooth'));
  radio.joinMedium(createBroadcastMedium());
  if (hasParameterValue(parameters, 'photos', 'large')) padOutgoingPhotos(images);
  // A central learns at once that the peripheral's app has ended.
  window.addEventListener('pagehide', () => radio.sendFrame({ type: 'serviceEnd', peripheralId: radio.id }));
}
