export const DUPLICATE_KEYS = ['name', 'phone', 'email'] as const;
export type DuplicateKey = (typeof DUPLICATE_KEYS)[number];

export type Language = 'en' | 'zh';

export interface Settings {
  deleteProtection: boolean;
  trashRetentionDays: number;
  duplicateKeys: DuplicateKey[];
  /** The name that a transfer peer sees. Empty selects the name that the system reports. */
  deviceName: string;
  appearance: 'system' | 'light' | 'dark';
  language: 'system' | Language;
}

export const DEFAULT_SETTINGS: Settings = {
  deleteProtection: true,
  trashRetentionDays: 30,
  duplicateKeys: [...DUPLICATE_KEYS],
  deviceName: '',
  appearance: 'system',
  language: 'system',
};
