import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Scrim } from '@/components/photo/Scrim';
import { useContentStyle } from '@/hooks/useContentStyle';
import { StackHeader } from './StackHeader';

const HEADER_HEIGHT = 72;
const FADE_DURATION_MS = 150;
const SCROLL_EVENT_INTERVAL_MS = 32;
/** The header appears this far before the cover has left, so that no text passes its buttons. */
const COLLAPSE_MARGIN = 72;
const MIN_COLLAPSE_OFFSET = 16;

interface CoverContentProps {
  /** The first child of the scroll view, or of the list's header. */
  coverElement: ReactNode;
  scrollProps: Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle' | 'contentContainerStyle'>;
}

interface CoverLayoutProps {
  /** Appears in the header once the cover has scrolled away. */
  title: string;
  /** Extends under the status bar, so its height must include the top inset. */
  cover: ReactNode;
  /** A photo gets a scrim and a light status bar. */
  isPhotoCover: boolean;
  headerActions: ReactNode;
  footer?: ReactNode;
  renderContent: (props: CoverContentProps) => ReactNode;
}

/** A screen that opens with an edge-to-edge picture. On scroll, the rounded header fades in. */
export function CoverLayout({
  title,
  cover,
  isPhotoCover,
  headerActions,
  footer,
  renderContent,
}: CoverLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const contentStyle = useContentStyle();
  const isFocused = useIsFocused();
  const [coverHeight, setCoverHeight] = useState(0);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const collapseOffset = Math.max(
    MIN_COLLAPSE_OFFSET,
    coverHeight - insets.top - HEADER_HEIGHT - COLLAPSE_MARGIN,
  );
  const headerStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isCollapsed ? 1 : 0, { duration: FADE_DURATION_MS }),
  }));

  const coverElement = (
    <View
      className="-mx-4 overflow-hidden rounded-b-bar"
      onLayout={({ nativeEvent }) => setCoverHeight(nativeEvent.layout.height)}
    >
      {cover}
    </View>
  );

  return (
    <View className="flex-1 bg-background">
      <View className="absolute inset-x-0 top-0 z-10" style={{ paddingTop: insets.top }}>
        {isPhotoCover && !isCollapsed && <Scrim edge="top" height={2 * insets.top} />}
        {isPhotoCover && !isCollapsed && isFocused && <StatusBar style="light" />}
        <Animated.View style={[StyleSheet.absoluteFill, headerStyle]}>
          <View className="flex-1 rounded-b-bar bg-surface shadow-bar" />
        </Animated.View>
        <View className="px-4 py-3.5">
          <StackHeader title={isCollapsed ? title : undefined} titleLineCount={1}>
            {headerActions}
          </StackHeader>
        </View>
      </View>
      <View className="flex-1">
        {renderContent({
          coverElement,
          scrollProps: {
            contentContainerStyle: { ...contentStyle, paddingTop: 0 },
            scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
            onScroll: ({ nativeEvent }) =>
              setIsCollapsed(nativeEvent.contentOffset.y > collapseOffset),
          },
        })}
      </View>
      {footer}
    </View>
  );
}
