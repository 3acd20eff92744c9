import { useNavigation } from '@react-navigation/native';
import { cn } from 'heroui-native/utils';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useClockValue } from '@/hooks/useClockValue';
import { findLatestPhoto } from '@/lib/photos/photo';
import type { PlotStatus } from '@/lib/schedules/plotStatus';
import { hasRunningTimer } from '@/lib/sessions/activeSession';
import type { NameGroup } from '@/lib/sessions/nameGroups';
import type { NameField } from '@/lib/sessions/session';
import type { RootNavigation } from '@/types/routes';
import { CoverImage } from '../photo/CoverImage';
import { Pressable } from '../Pressable';
import { Text } from '../Text';
import { StatusLabel } from './StatusLabel';

interface CoverCardProps extends PropsWithChildren {
  field: NameField;
  group: NameGroup;
  status: PlotStatus;
  caption: string;
  /** Shortens the picture, limits the name to one line and hides the caption. */
  isCompact?: boolean;
}

/** Opens the history of a plot or weed. children appear on the corner of its picture. */
export function CoverCard({
  field,
  group: { name, sessions },
  status,
  caption,
  isCompact = false,
  children,
}: CoverCardProps): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const photo = findLatestPhoto(sessions);
  const isRunning = useClockValue((now) => hasRunningTimer(sessions, now));
  const badgeText = isRunning ? 'In progress' : null;

  return (
    <View className="grow">
      <Pressable
        role="button"
        aria-label={`${name}: ${[status.text, caption, badgeText].filter(Boolean).join(', ')}`}
        className="grow overflow-hidden rounded-3xl bg-surface active:opacity-70"
        onPress={() => navigation.navigate('History', { field, name })}
      >
        <CoverImage
          photo={photo}
          session={{ plot: name, method: sessions[0].method }}
          // The padding keeps the "Photo unavailable" placeholder clear of the Start button.
          className={cn(isCompact ? 'h-20' : 'h-27', photo && 'pr-14 pl-2')}
        />
        {badgeText !== null && (
          <View className="absolute top-2.5 left-2.5 rounded-full bg-highlight px-2.5 py-1">
            <Text className="font-semibold text-xs text-highlight-accent">{badgeText}</Text>
          </View>
        )}
        <View className="gap-0.5 pt-2 pr-1.5 pb-2.5 pl-3">
          <Text variant="label" numberOfLines={isCompact ? 1 : 2}>
            {name}
          </Text>
          <StatusLabel status={status} />
          {!isCompact && <Text variant="caption">{caption}</Text>}
        </View>
      </Pressable>
      <View className={cn('absolute right-1.5', isCompact ? 'top-6.5' : 'top-13.5')}>
        {children}
      </View>
    </View>
  );
}
