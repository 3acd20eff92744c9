import { useNavigation } from '@react-navigation/native';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Pressable } from '@/components/Pressable';
import { ElapsedTime } from '@/components/session/ElapsedTime';
import { EndNowAction } from '@/components/session/EndNowAction';
import { Text } from '@/components/Text';
import { useClockValue } from '@/hooks/useClockValue';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { isLongRunning } from '@/lib/sessions/activeSession';
import type { Session } from '@/lib/sessions/session';
import type { RootNavigation } from '@/types/routes';

/** With less than minWidth left for the timer, the buttons wrap under it. */
const TIMER_SIZES = {
  regular: { minWidth: 140, className: 'text-3xl' },
  narrow: { minWidth: 108, className: 'text-2xl' },
};

interface TimerButtonProps {
  label: string;
  isPrimary: boolean;
  onPress: () => void;
}

function TimerButton({ label, isPrimary, onPress }: TimerButtonProps): ReactNode {
  const isNarrow = useIsNarrowLayout();

  return (
    <Pressable
      role="button"
      className={cn(
        'min-w-20 justify-center rounded-full py-2 active:opacity-70',
        isNarrow ? 'px-2.5' : 'px-4',
        isPrimary ? 'min-h-12 bg-highlight-accent' : '-mb-3 min-h-11',
      )}
      onPress={onPress}
    >
      <Text
        className={cn(
          'text-center font-semibold',
          isNarrow ? 'text-sm' : 'text-md',
          isPrimary ? 'text-highlight' : 'text-highlight-accent',
        )}
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function SessionTimer({ session }: { session: Session }): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const { fontScale } = useWindowDimensions();
  const timerSize = TIMER_SIZES[useIsNarrowLayout() ? 'narrow' : 'regular'];
  const { id: sessionId, startAt, plot, weedType } = session;
  const needsEndTime = useClockValue((now) => isLongRunning(startAt, now));

  function openSession(): void {
    navigation.navigate('SessionDetail', { sessionId });
  }

  function openEndPicker(): void {
    navigation.navigate('SessionForm', { sessionId, shouldOpenEndPicker: true });
  }

  return (
    <View className="flex-1 flex-row flex-wrap items-center gap-x-1 gap-y-2 py-3.5 pr-3 pl-4">
      <Pressable
        role="button"
        className="min-h-20 shrink grow justify-center gap-0.5 active:opacity-70"
        style={{ flexBasis: timerSize.minWidth * fontScale }}
        onPress={openSession}
      >
        <View className="flex-row items-center gap-1.5">
          <View
            className={cn('size-2 rounded-full', needsEndTime ? 'bg-sun' : 'bg-highlight-accent')}
          />
          <Text
            className={cn(
              'shrink font-semibold text-sm',
              needsEndTime ? 'text-sun' : 'text-highlight-accent',
            )}
          >
            {needsEndTime ? 'Still weeding?' : 'Weeding now'}
          </Text>
        </View>
        <ElapsedTime
          startAt={startAt}
          className={cn('text-highlight-foreground', timerSize.className)}
        />
        <Text numberOfLines={1} className="text-md text-highlight-foreground">
          {plot} · {weedType}
        </Text>
      </Pressable>
      {/* Yoga never wraps a row in which only one child is flexible. */}
      <View className="shrink">
        {needsEndTime && <TimerButton isPrimary label="Set end time" onPress={openEndPicker} />}
        <EndNowAction
          session={session}
          onEnded={openSession}
          renderTrigger={(onPress) => (
            <TimerButton isPrimary={!needsEndTime} label="End now" onPress={onPress} />
          )}
        />
      </View>
    </View>
  );
}
