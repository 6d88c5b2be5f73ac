export const UINT32_LENGTH = 4;

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Big-endian, like every integer in the protocol. */
export function encodeUint32(value: number): Uint8Array {
  const bytes = new Uint8Array(UINT32_LENGTH);
  createDataView(bytes).setUint32(0, value);
  return bytes;
}

export function decodeUint32(bytes: Uint8Array): number {
  return createDataView(bytes).getUint32(0);
}

export function concatBytes(chunks: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Returns views of `bytes`, each at most `chunkLength` long. */
export function splitBytes(bytes: Uint8Array, chunkLength: number): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / chunkLength) }, (_, index) =>
    bytes.subarray(index * chunkLength, (index + 1) * chunkLength),
  );
}
