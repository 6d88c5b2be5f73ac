import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HtmlPreviewProps } from '../../src/platform/views';

const VIEWPORT_WIDTH_PATTERN = /name="viewport" content="width=(\d+)/;

/** An iframe ignores the document's viewport width, so it is scaled to fit as a phone's web view would be. */
export function PreviewHtmlPreview({ html, accessibilityLabel }: HtmlPreviewProps): ReactNode {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const viewportWidth = Number(VIEWPORT_WIDTH_PATTERN.exec(html)?.[1] ?? size.width);
  const scale = size.width / viewportWidth;
  return (
    <View onLayout={(event) => setSize(event.nativeEvent.layout)} style={styles.container}>
      {size.width > 0 && (
        <iframe
          title={accessibilityLabel}
          sandbox=""
          srcDoc={html}
          style={{
            position: 'absolute',
            width: viewportWidth,
            height: size.height / scale,
            border: 0,
            transform: `scale(${scale})`,
            transformOrigin: '0 0',
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });
