import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** What `forwardRef` returns, which is how react-native-web defines its components. */
interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (!fontSize || props.allowFontScaling === false) return props;
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const scaledStyle = { fontSize: fontSize * multiplier, lineHeight: lineHeight && lineHeight * multiplier };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Applies a phone's text size setting, which react-native-web does not implement. Call it before the first render. */
export function simulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => void (window.fontScale = fontScale));

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}
