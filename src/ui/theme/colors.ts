export const LIGHT_COLORS = {
  background: '#F8F9FA',
  surface: '#FFFFFF',
  fill: '#F2F2F7',
  border: '#E5E5EA',
  divider: '#F0F0F0',
  text: '#1A1A1A',
  textSecondary: '#666666',
  iconMuted: '#C7C7CC',
  accent: '#007AFF',
  onPrimary: '#FFFFFF',
  primary: '#0066D6',
  primaryTint: '#E3F2FD',
  success: '#1B7A35',
  successTint: '#E8F5E8',
  danger: '#C62828',
  dangerTint: '#FFEBEE',
  warning: '#A85400',
  warningTint: '#FFF3E0',
  purple: '#8E24AA',
  purpleTint: '#F5E9F8',
  indigo: '#4F4DC9',
  indigoTint: '#ECECFB',
  favorite: '#FF9500',
  switchTrack: '#34C759',
  switchThumb: '#FFFFFF',
  selectedSegment: '#FFFFFF',
  toast: '#1C1C1E',
  onToast: '#F5F5F7',
  toastAction: '#8CC4FF',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0F0F11',
  surface: '#1C1C1E',
  fill: '#2C2C2E',
  border: '#38383A',
  divider: '#2C2C2E',
  text: '#F5F5F7',
  textSecondary: '#A8A8AE',
  iconMuted: '#5A5A5F',
  accent: '#4DA3FF',
  onPrimary: '#0F0F11',
  primary: '#5CACFF',
  primaryTint: '#12294A',
  success: '#5BD67D',
  successTint: '#14301C',
  danger: '#FF7A70',
  dangerTint: '#3F1A18',
  warning: '#FFB347',
  warningTint: '#3A2810',
  purple: '#DA94F0',
  purpleTint: '#351C3D',
  indigo: '#A5A3FF',
  indigoTint: '#24234A',
  selectedSegment: '#48484A',
  toast: '#38383A',
};

/** The colors that have a matching `Tint` background. */
export const TONES = ['primary', 'success', 'warning', 'purple', 'indigo', 'danger'] as const;
export type Tone = (typeof TONES)[number];

export const COVER_COLORS = ['#007AFF', '#5856D6', '#E07B00', '#1F9D55', '#D6336C', '#0E94A8', '#9C42C4'] as const;
export const COVER_SPINE_COLOR = 'rgba(0, 0, 0, 0.18)';
export const COVER_ICON_COLOR = '#FFFFFF';
