import { File } from 'expo-file-system';

/** Reads the output file that a native module wrote to the cache directory, and deletes it. */
export async function consumeCacheFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}
