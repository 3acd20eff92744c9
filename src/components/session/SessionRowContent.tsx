import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCalendar } from '@/hooks/useCalendar';
import { formatSessionDuration } from '@/lib/sessions/duration';
import { splitWeedTypes } from '@/lib/sessions/names';
import { isInProgress, type NameField, type Session } from '@/lib/sessions/session';
import { MethodLabel } from '../method/MethodLabel';
import { CoverImage } from '../photo/CoverImage';
import { Text } from '../Text';

/** A field whose value the screen already shows. */
export type HiddenField = NameField | 'method';

function SessionDuration({ session }: { session: Session }): ReactNode {
  const durationText = formatSessionDuration(session);

  if (isInProgress(session)) {
    return (
      <View className="rounded-full bg-accent/12 px-2.5 py-0.75">
        <Text className="font-semibold text-xs text-accent">{durationText}</Text>
      </View>
    );
  }
  if (session.isUntimed) return <Text variant="caption">{durationText}</Text>;
  return <Text className="font-semibold text-md">{durationText}</Text>;
}

interface SessionRowContentProps {
  session: Session;
  hiddenField?: HiddenField;
  /** Appears above the last line. */
  notesElement?: ReactNode;
  className?: string;
}

/** A session row's appearance, with no press or swipe handling. */
export function SessionRowContent({
  session,
  hiddenField,
  notesElement,
  className,
}: SessionRowContentProps): ReactNode {
  const { formatDateTime } = useCalendar();
  const { plot, weedType, method, startAt, photos } = session;
  const hasWeedLine =
    hiddenField === undefined ||
    (hiddenField === 'weedType' && splitWeedTypes(weedType).length > 1);
  const weedElement = (
    <Text numberOfLines={2} className="shrink text-md">
      {weedType}
    </Text>
  );

  return (
    <View
      className={cn('flex-row items-center gap-3 rounded-3xl bg-surface p-2.5 pr-3.5', className)}
    >
      <CoverImage photo={photos[0]} session={session} className="size-17 rounded-2xl" />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text numberOfLines={2} className="grow basis-2/5 font-semibold text-lg">
            {hiddenField === 'plot' ? weedType : plot}
          </Text>
          <SessionDuration session={session} />
        </View>
        {hasWeedLine && weedElement}
        {notesElement}
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          {hiddenField === 'method' ? weedElement : <MethodLabel method={method} />}
          <Text variant="caption">{formatDateTime(startAt)}</Text>
        </View>
      </View>
    </View>
  );
}
