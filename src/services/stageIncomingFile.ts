import { assertFileByteCount } from '../domain/limits';
import type { IncomingFile } from '../platform/documents';
import type { ServiceContext } from './context';
import { createTemporaryPath } from './filePaths';

/** Copies `file` to a temporary path, which it returns, and releases it. A file past the size limit is not read. */
export async function stageIncomingFile(context: ServiceContext, file: IncomingFile): Promise<string> {
  try {
    assertFileByteCount(file.byteCount);
    const path = createTemporaryPath(context, 'import');
    await context.files.writeBytes(path, await file.readBytes());
    return path;
  } finally {
    file.release();
  }
}
