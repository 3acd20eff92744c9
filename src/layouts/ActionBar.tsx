import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { BottomBar } from './BottomBar';

/** A screen's main actions. Its ActionBarButtons share a row, and stack when they do not fit. */
export function ActionBar({ children }: PropsWithChildren): ReactNode {
  return (
    <BottomBar>
      {/* Yoga ignores a wrapping row's own padding when it resolves a percentage min-width. */}
      <View className="px-4 py-3.5">
        <View className="flex-row flex-wrap gap-2.5">{children}</View>
      </View>
    </BottomBar>
  );
}
