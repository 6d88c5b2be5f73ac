import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { ADVERTISEMENT_ID_PATTERN } from '../../bluetooth';

export const SERVICE_UUID = '7c3a0001-5e1f-4b8d-9a62-c4d0f1e8b735';
/** Central to peripheral. Android would let a notification overwrite a pending write on a shared characteristic. */
export const WRITE_CHARACTERISTIC_UUID = '7c3a0002-5e1f-4b8d-9a62-c4d0f1e8b735';
/** Peripheral to central. */
export const NOTIFY_CHARACTERISTIC_UUID = '7c3a0003-5e1f-4b8d-9a62-c4d0f1e8b735';

/** The company identifier that the Bluetooth SIG leaves unassigned. */
export const MANUFACTURER_ID = 0xffff;

/** Returns base64 without the company identifier, which Android prepends. */
export function encodeManufacturerData(advertisementId: string): string {
  return toBase64(Uint8Array.from([...advertisementId].map((character) => character.charCodeAt(0))));
}

function decodeManufacturerData(manufacturerData: string): string | null {
  const [lowByte = 0, highByte = 0, ...characterCodes] = fromBase64(manufacturerData);
  return lowByte + (highByte << 8) === MANUFACTURER_ID ? String.fromCharCode(...characterCodes) : null;
}

/** Android advertises the id as manufacturer data. iOS cannot, and advertises it as the local name. */
export function readAdvertisementId(scanResult: {
  manufacturerData: string | null;
  localName: string | null;
}): string | null {
  const { manufacturerData, localName } = scanResult;
  const candidates = [manufacturerData && decodeManufacturerData(manufacturerData), localName];
  return candidates.find((candidate) => candidate && ADVERTISEMENT_ID_PATTERN.test(candidate)) ?? null;
}
