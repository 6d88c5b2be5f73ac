export type PhotoSource = 'library' | 'camera';

export type PhotoPickResult = { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

export interface ImageAdapter {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /**
   * Returns the image at the local `uri` as a JPEG whose long side is at most `maxDimension` pixels. It never enlarges
   * an image, and rejects when it cannot decode one.
   */
  resizeImage(uri: string, maxDimension: number): Promise<{ bytes: Uint8Array; isResized: boolean }>;
}
