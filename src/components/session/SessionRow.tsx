import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCalendar } from '@/hooks/useCalendar';
import { formatSessionDuration } from '@/lib/sessions/duration';
import { METHOD_LABELS } from '@/lib/sessions/method';
import type { Session } from '@/lib/sessions/session';
import { MethodLabel } from '../method/MethodLabel';
import { SwipeableRow } from '../SwipeableRow';
import { Text } from '../Text';
import { SessionThumbnail } from './SessionThumbnail';

interface SessionRowProps {
  session: Session;
  onPress: (session: Session) => void;
  onDelete: (session: Session) => void;
}

export function SessionRow({ session, onPress, onDelete }: SessionRowProps): ReactNode {
  const { formatDateTime } = useCalendar();
  const { id, plot, weedType, method, startAt, endAt } = session;
  const startText = formatDateTime(startAt);
  const durationText = formatSessionDuration(session);

  return (
    <SwipeableRow
      itemId={id}
      accessibilityLabel={[plot, weedType, METHOD_LABELS[method], startText, durationText].join(
        ', ',
      )}
      className="flex-row items-center gap-3 rounded-3xl bg-surface p-2.5 pr-3.5 active:bg-surface-secondary"
      onPress={() => onPress(session)}
      onDelete={() => onDelete(session)}
    >
      <SessionThumbnail session={session} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text numberOfLines={2} className="grow basis-2/5 font-semibold text-lg">
            {plot}
          </Text>
          {endAt === null ? (
            <View className="rounded-full bg-accent/12 px-2.5 py-0.75">
              <Text className="font-semibold text-xs text-accent">{durationText}</Text>
            </View>
          ) : (
            <Text className="font-semibold text-md">{durationText}</Text>
          )}
        </View>
        <Text numberOfLines={2} className="text-md">
          {weedType}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <MethodLabel method={method} />
          <Text variant="caption">{startText}</Text>
        </View>
      </View>
    </SwipeableRow>
  );
}
