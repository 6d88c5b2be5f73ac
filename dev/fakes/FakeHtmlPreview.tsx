import type { ReactNode } from 'react';
import { Text } from 'react-native';
import type { HtmlPreviewProps } from '../../src/platform/views';

/** Shows the source of `html`, so that a test can read it. */
export function FakeHtmlPreview({ html, accessibilityLabel }: HtmlPreviewProps): ReactNode {
  return <Text aria-label={accessibilityLabel}>{html}</Text>;
}
