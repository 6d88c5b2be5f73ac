/** The part of expo-file-system through which contact photos pass. */
import { createHash } from 'node:crypto';
import { phone } from './simulatedPhone';

export const Paths = { cache: 'file:///cache' };

export class File {
  readonly uri: string;

  constructor(...segments: string[]) {
    this.uri = segments.join('/');
  }

  get md5() {
    const bytes = phone.bytesByUri.get(this.uri);
    return bytes ? createHash('md5').update(bytes).digest('hex') : null;
  }

  async bytes() {
    const bytes = phone.bytesByUri.get(this.uri);
    if (!bytes) throw new Error(`${this.uri} does not exist`);
    return bytes;
  }

  create() {
    this.write(new Uint8Array());
  }

  write(bytes: Uint8Array) {
    phone.bytesByUri.set(this.uri, bytes);
  }

  delete() {
    if (!this.uri.startsWith('file:') || !phone.bytesByUri.delete(this.uri))
      throw new Error(`Cannot delete ${this.uri}`);
  }
}
