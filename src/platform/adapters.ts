import type { BleCentral, BlePeripheral } from './bluetooth';
import type { ComposerAdapter } from './composers';
import type { CryptoProvider } from './crypto';
import type { DeviceContactStore } from './deviceContacts';
import type { DocumentAdapter } from './documents';
import type { ImageAdapter } from './images';
import type { NotificationAdapter } from './notifications';
import type { PrinterAdapter } from './printer';
import type { FileStore, FlagStore, SqlDatabase } from './storage';
import type { SystemAdapter } from './system';
import type { TcpNetwork } from './tcp';
import type { PlatformViews } from './views';

export interface RadioAdapters {
  bleCentral: BleCentral;
  blePeripheral: BlePeripheral;
  tcpNetwork: TcpNetwork;
}

/** The device capabilities that services use. */
export interface DeviceAdapters extends RadioAdapters {
  openSqlDatabase(): Promise<SqlDatabase>;
  files: FileStore;
  flags: FlagStore;
  crypto: CryptoProvider;
  system: SystemAdapter;
  images: ImageAdapter;
  documents: DocumentAdapter;
  composers: ComposerAdapter;
  deviceContacts: DeviceContactStore;
  notifications: NotificationAdapter;
  printer: PrinterAdapter;
}

/** Everything that an entry point hands to `App`. */
export interface PlatformAdapters extends DeviceAdapters {
  views: PlatformViews;
}
