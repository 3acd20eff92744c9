import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Pressable } from '@/components/Pressable';
import { EndNowAction } from '@/components/session/EndNowAction';
import { Text } from '@/components/Text';
import { useAppSelector } from '@/hooks/useAppStore';
import { useClockValue } from '@/hooks/useClockValue';
import { findActiveSession, formatElapsedTime } from '@/lib/sessions/activeSession';
import { selectSessionsInProgress } from '@/store/sessions/sessions.selectors';
import type { RootNavigation } from '@/types/routes';

/** With less room than this beside it, End now moves under the timer. */
const MIN_TIMER_WIDTH = 135;

function ElapsedTime({ startAt }: { startAt: string }): ReactNode {
  const elapsedTime = useClockValue((now) => formatElapsedTime(startAt, now));

  return (
    <Text
      role="timer"
      adjustsFontSizeToFit
      numberOfLines={1}
      variant="title"
      className="text-4xl text-highlight-foreground"
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {elapsedTime}
    </Text>
  );
}

export function ActiveSessionCard(): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const { fontScale } = useWindowDimensions();
  const sessionsInProgress = useAppSelector(selectSessionsInProgress);
  const session = useClockValue((now) => findActiveSession(sessionsInProgress, now));

  if (!session) return null;
  const openSession = (): void => navigation.navigate('SessionDetail', { sessionId: session.id });

  return (
    <View className="flex-row flex-wrap items-center gap-2 rounded-3xl bg-highlight px-4.5 py-4">
      <Pressable
        role="button"
        className="shrink grow gap-0.5 active:opacity-70"
        style={{ flexBasis: MIN_TIMER_WIDTH * fontScale }}
        onPress={openSession}
      >
        <View className="flex-row items-center gap-1.5">
          <View className="size-2 rounded-full bg-highlight-accent" />
          <Text className="shrink font-semibold text-xs tracking-wider text-highlight-accent uppercase">
            Weeding now
          </Text>
        </View>
        <ElapsedTime startAt={session.startAt} />
        <Text numberOfLines={2} className="text-md text-highlight-foreground">
          {session.plot} · {session.weedType}
        </Text>
      </Pressable>
      <EndNowAction
        session={session}
        onEnded={openSession}
        renderTrigger={(onPress) => (
          <Pressable
            role="button"
            className="min-h-12.5 justify-center rounded-full bg-highlight-accent px-5 py-2 active:opacity-80"
            onPress={onPress}
          >
            <Text variant="label" className="text-center text-highlight">
              End now
            </Text>
          </Pressable>
        )}
      />
    </View>
  );
}
