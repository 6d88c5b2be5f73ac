import type { ComponentType } from 'react';

export interface TimePickerProps {
  /** `HH:mm`. */
  value: string;
  accessibilityLabel: string;
  languageTag: string;
  colorScheme: 'light' | 'dark';
  onChange: (value: string) => void;
}

export interface HtmlPreviewProps {
  html: string;
  accessibilityLabel: string;
}

/** The views that exist only as native code. */
export interface PlatformViews {
  TimePicker: ComponentType<TimePickerProps>;
  HtmlPreview: ComponentType<HtmlPreviewProps>;
}
