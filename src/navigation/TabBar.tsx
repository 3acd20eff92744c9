import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { cn } from 'heroui-native/utils';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Icon, type Glyph } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { BottomBar } from '@/layouts/BottomBar';
import type { TabParamList } from '@/types/routes';

const TAB_GLYPHS: Record<keyof TabParamList, Glyph> = {
  Records: NotebookText,
  Stats: ChartColumn,
  Settings,
};

// iOS maps the tab role to no trait, so VoiceOver would read a tab as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  return (
    <BottomBar>
      <View role="tablist" className="flex-row">
        {state.routes.map(({ key, name }, tabIndex) => {
          const isSelected = tabIndex === state.index;
          return (
            <Pressable
              key={key}
              role={TAB_ROLE}
              aria-selected={isSelected}
              className="flex-1 items-center gap-0.5 pt-2.5 pb-2 active:opacity-60"
              onPress={() => {
                // useScrollToTop listens for tabPress.
                navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
                if (!isSelected) navigation.navigate(name, undefined, { merge: true });
              }}
            >
              <View
                // Android drops borderRadius from a flattened view that later gains a background.
                collapsable={false}
                className={cn(
                  'h-8 w-15 items-center justify-center rounded-2xl',
                  isSelected && 'bg-accent/12',
                )}
              >
                <Icon
                  glyph={TAB_GLYPHS[name as keyof TabParamList]}
                  color={isSelected ? 'accent' : 'muted'}
                  size={22}
                />
              </View>
              <Text
                className={cn('font-semibold text-xs', isSelected ? 'text-accent' : 'text-muted')}
              >
                {name}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </BottomBar>
  );
}
