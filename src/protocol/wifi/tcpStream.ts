import type { TcpSocket } from '../../platform/tcp';
import { createByteQueue, type ByteStream } from '../support/byteStream';

export function createTcpStream(socket: TcpSocket): ByteStream {
  const incomingBytes = createByteQueue();
  let isClosed = false;
  /** A write to a dead connection may never settle, so closing resolves it. */
  let resolvePendingWrite: (() => void) | undefined;

  function close(): void {
    if (isClosed) return;
    isClosed = true;
    socket.close();
    incomingBytes.end();
    resolvePendingWrite?.();
  }

  socket.setListener({ onData: incomingBytes.push, onClose: close });
  return {
    close,
    read: incomingBytes.read,
    write: (bytes) =>
      new Promise((resolve) => {
        if (isClosed) return resolve();
        resolvePendingWrite = resolve;
        socket.write(bytes).then(resolve, close);
      }),
  };
}
