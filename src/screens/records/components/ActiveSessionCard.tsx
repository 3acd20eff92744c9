import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { useAppSelector } from '@/hooks/useAppStore';
import { useClockValue } from '@/hooks/useClockValue';
import { countFutureSessions } from '@/lib/sessions/activeSession';
import type { Session } from '@/lib/sessions/session';
import { selectSessionsInProgress } from '@/store/sessions/sessions.selectors';
import { SessionTimer } from './SessionTimer';

function TimerPager({ sessions }: { sessions: readonly Session[] }): ReactNode {
  const [requestedIndex, setRequestedIndex] = useState(0);
  const sessionIndex = requestedIndex < sessions.length ? requestedIndex : 0;
  const session = sessions[sessionIndex];

  if (!session) return null;
  return (
    <View className="flex-row overflow-hidden rounded-3xl bg-highlight">
      <SessionTimer key={session.id} session={session} />
      {sessions.length > 1 && (
        <Pressable
          isRepeatable
          role="button"
          aria-label={`Next timer, showing ${sessionIndex + 1} of ${sessions.length}`}
          className="min-w-11 items-center justify-center gap-1 bg-highlight-foreground/10 px-1 active:opacity-70"
          onPress={() => setRequestedIndex(sessionIndex + 1)}
        >
          <Icon glyph={ChevronRight} color="highlight-accent" />
          <Text className="font-semibold text-xs text-highlight-foreground">
            {sessionIndex + 1}/{sessions.length}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

/** Shows the running sessions one at a time, newest first. */
export function ActiveSessionCard(): ReactNode {
  const sessionsInProgress = useAppSelector(selectSessionsInProgress);
  const futureCount = useClockValue((now) => countFutureSessions(sessionsInProgress, now));
  const runningSessions = sessionsInProgress.slice(futureCount);

  // The key returns the pager to its first page when a session starts.
  return <TimerPager key={runningSessions[0]?.id} sessions={runningSessions} />;
}
