import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR_OVERLAP } from '@/hooks/useContentStyle';

interface ScreenLayoutProps extends PropsWithChildren {
  header: ReactNode;
  /** Must overlap the content by BAR_OVERLAP, as ActionBar does. */
  footer?: ReactNode;
  /** Overrides the top safe-area inset. */
  topInset?: number;
}

/** A rounded header over the content. children apply useContentStyle, as ScrollContent does. */
export function ScreenLayout({ header, footer, topInset, children }: ScreenLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-background">
      <View
        className="z-10 rounded-b-bar bg-surface shadow-bar"
        style={{ paddingTop: topInset ?? insets.top }}
      >
        <View className="gap-2.5 px-4 py-3.5">{header}</View>
      </View>
      <View className="flex-1" style={{ marginTop: -BAR_OVERLAP }}>
        {children}
      </View>
      {footer}
    </View>
  );
}
