import type { ReactNode } from 'react';
import type { HtmlPreviewProps } from '../../src/platform/views';

export function PreviewHtmlPreview(props: HtmlPreviewProps): ReactNode {
  return null;
}
