export interface TcpSocketListener {
  onData(bytes: Uint8Array): void;
  /** Called once, after an error or after either side closes. */
  onClose(): void;
}

export interface TcpSocket {
  /** Events that occur before this call are delivered when it is made. */
  setListener(listener: TcpSocketListener): void;
  /** Resolves when the system has taken `bytes`. Rejects on a closed socket. */
  write(bytes: Uint8Array): Promise<void>;
  /** Discards pending writes. It can be called repeatedly. */
  close(): void;
}

export interface TcpServer {
  port: number;
  /** Stops accepting. Accepted sockets stay open. */
  close(): void;
}

export interface TcpConnectOptions {
  host: string;
  port: number;
  timeoutMs: number;
  /** Routes through Wi-Fi even when it has no internet. Pass false on a phone that has no Wi-Fi address. */
  isBoundToWifi: boolean;
}

export interface TcpNetwork {
  /** Returns this phone's IPv4 address as a Wi-Fi client, or null. A hotspot host has none. */
  getWifiAddress(): Promise<string | null>;
  /** Listens on `host` only, on a port that the system picks. */
  listen(host: string, onSocket: (socket: TcpSocket) => void): Promise<TcpServer>;
  connect(options: TcpConnectOptions): Promise<TcpSocket>;
}
