import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** The longest pause between the two halves of a double tap, as Android's `ViewConfiguration` defines it. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/** `Touchable` reports each press to the guard around it. */
export const PressListenerContext = createContext<(() => void) | null>(null);

/**
 * A view that absorbs touches for `DOUBLE_TAP_TIMEOUT_MS` after it mounts and after each press inside it. The second
 * half of a double tap then reaches neither the same button nor the one that has replaced it.
 */
export function DoubleTapGuard({ style, ...props }: ViewProps): ReactNode {
  const [isAbsorbing, setIsAbsorbing] = useState(true);
  const startAbsorbing = useCallback(() => setIsAbsorbing(true), []);

  useEffect(() => {
    if (!isAbsorbing) return undefined;
    const timer = setTimeout(() => setIsAbsorbing(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isAbsorbing]);

  return (
    <PressListenerContext value={startAbsorbing}>
      <View {...props} collapsable={false} style={[style, isAbsorbing && styles.absorbing]} />
    </PressListenerContext>
  );
}

const styles = StyleSheet.create({ absorbing: { pointerEvents: 'box-only' } });
