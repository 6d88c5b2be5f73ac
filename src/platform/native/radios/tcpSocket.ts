import type TcpSockets from 'react-native-tcp-socket';
import type { TcpSocket, TcpSocketListener } from '../../tcp';

type LibrarySocket = InstanceType<typeof TcpSockets.Socket>;
type SocketEvent = (listener: TcpSocketListener) => void;

/** Wraps a connected `socket`. Call it in the connection callback, before the socket can emit data. */
export function wrapSocket(socket: LibrarySocket): TcpSocket {
  const queuedEvents: SocketEvent[] = [];
  const pendingWriteRejecters = new Set<(error: Error) => void>();
  let currentListener: TcpSocketListener | undefined;
  let isClosed = false;

  function dispatchEvent(event: SocketEvent): void {
    if (currentListener) event(currentListener);
    else queuedEvents.push(event);
  }

  function handleClose(): void {
    if (isClosed) return;
    isClosed = true;
    // The library never calls back for a write that was pending when the socket closed.
    for (const reject of pendingWriteRejecters) reject(new Error('The socket closed before the write completed'));
    pendingWriteRejecters.clear();
    // Deferred, so that `close` does not reenter its caller.
    queueMicrotask(() => dispatchEvent((listener) => listener.onClose()));
  }

  socket.setNoDelay(true);
  socket.on('end', handleClose).on('error', handleClose).on('close', handleClose);
  socket.on('data', (data) => {
    if (isClosed || typeof data === 'string') return;
    // A plain view, because `Buffer.slice` shares memory where `Uint8Array.slice` copies.
    const bytes = new Uint8Array(data.buffer, data.byteOffset, data.length);
    dispatchEvent((listener) => listener.onData(bytes));
  });

  return {
    setListener(listener) {
      currentListener = listener;
      for (const event of queuedEvents.splice(0)) dispatchEvent(event);
    },
    async write(bytes) {
      // After the peer closes, the library still forwards a write, and Android then throws an uncaught exception.
      if (isClosed) throw new Error('The socket is closed');
      await new Promise<void>((resolve, reject) => {
        pendingWriteRejecters.add(reject);
        socket.write(bytes, undefined, (error) => {
          pendingWriteRejecters.delete(reject);
          if (error) reject(error);
          else resolve();
        });
      });
    },
    close() {
      if (!isClosed) socket.destroy();
      handleClose();
    },
  };
}
