import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useOpenOverlays } from '@/hooks/useOverlay';

/**
 * Hides children from screen readers while a Dialog, which renders in a portal, is open. A native
 * modal needs its own, because iOS presents it outside the root view.
 */
export function DialogBackground({ children }: PropsWithChildren): ReactNode {
  const hasOpenDialog = useOpenOverlays().some(({ kind }) => kind === 'dialog');

  return (
    <View aria-hidden={hasOpenDialog} collapsable={false} className="flex-1">
      {children}
    </View>
  );
}
