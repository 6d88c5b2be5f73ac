import type { StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

/** Screens draw their own headers. */
export function useStackOptions(): StackNavigationOptions {
  return { headerShown: false, cardStyle: { flex: 1 }, ...(useReducedMotion() && { animation: 'none' }) };
}
