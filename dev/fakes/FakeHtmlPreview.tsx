import type { ReactNode } from 'react';
import type { HtmlPreviewProps } from '../../src/platform/views';

export function FakeHtmlPreview(props: HtmlPreviewProps): ReactNode {
  return null;
}
