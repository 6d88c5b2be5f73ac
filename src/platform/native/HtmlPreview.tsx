import type { ReactNode } from 'react';
import type { HtmlPreviewProps } from '../views';

export function NativeHtmlPreview(props: HtmlPreviewProps): ReactNode {
  return null;
}
