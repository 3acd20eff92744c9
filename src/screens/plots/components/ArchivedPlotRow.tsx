import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CoverImage } from '@/components/photo/CoverImage';
import { Pressable } from '@/components/Pressable';
import { StatusLabel } from '@/components/schedule/StatusLabel';
import { UnarchiveChip } from '@/components/schedule/UnarchiveChip';
import { Text } from '@/components/Text';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { findLatestPhoto } from '@/lib/photos/photo';
import type { PlotEntry } from '@/lib/schedules/plotEntries';
import { getLastWeededStatus } from '@/lib/schedules/plotStatus';
import type { RootNavigation } from '@/types/routes';

/** With less width than this for the picture and the name, Unarchive wraps under them. */
const MIN_LINK_WIDTH = 150;

export function ArchivedPlotRow({ entry }: { entry: PlotEntry }): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowLayout();
  const { name, sessions } = entry;
  const status = getLastWeededStatus(entry);

  return (
    <View className="mb-2.5 flex-row flex-wrap items-center justify-end gap-x-2 rounded-3xl bg-surface p-2.5">
      <Pressable
        role="button"
        aria-label={`${name}: ${status.text}`}
        className="shrink grow flex-row items-center gap-3 active:opacity-60"
        style={{ flexBasis: MIN_LINK_WIDTH * fontScale }}
        onPress={() => navigation.navigate('History', { field: 'plot', name })}
      >
        <CoverImage
          photo={findLatestPhoto(sessions)}
          session={sessions[0]}
          className={isNarrow ? '-mr-1 size-11 rounded-2xl' : 'size-15 rounded-2xl'}
        />
        <View className="flex-1 gap-0.5">
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
          <StatusLabel status={status} />
        </View>
      </Pressable>
      <View className="shrink">
        <UnarchiveChip plot={name} />
      </View>
    </View>
  );
}
