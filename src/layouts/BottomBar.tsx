import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR_OVERLAP } from '@/hooks/useContentStyle';

/** The rounded surface of the tab bar and of a screen's main actions. */
export function BottomBar({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View
      className="rounded-t-bar bg-surface shadow-bar"
      style={{ marginTop: -BAR_OVERLAP, paddingBottom: insets.bottom }}
    >
      {children}
    </View>
  );
}
