import { useMemo, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets, type Edge } from 'react-native-safe-area-context';

/** Reports a zero safe-area inset on `clearedEdge`, where another view already lies between `children` and the window. */
export function InsetOverride({
  clearedEdge,
  children,
}: {
  clearedEdge: Edge | undefined;
  children: ReactNode;
}): ReactNode {
  const outerInsets = useSafeAreaInsets();
  const insets = useMemo(
    () => (clearedEdge ? { ...outerInsets, [clearedEdge]: 0 } : outerInsets),
    [clearedEdge, outerInsets],
  );
  return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
}
