import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsDoubleTapPossible } from '@/hooks/useIsDoubleTapPossible';

/** The double-tap guard for a control that handles touches natively, such as a text input. */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactNode {
  const isCovered = useIsDoubleTapPossible();

  return (
    <View>
      {children}
      {isCovered && <View aria-hidden collapsable={false} className="absolute inset-0" />}
    </View>
  );
}
