import type { ReactNode } from 'react';
import { useClockValue } from '@/hooks/useClockValue';
import { formatElapsedTime } from '@/lib/sessions/activeSession';
import { Text } from '../Text';

interface ElapsedTimeProps {
  startAt: string;
  /** Overrides the size and colour of the title variant. */
  className?: string;
}

/** The time since startAt, updated every second while the screen is focused. */
export function ElapsedTime({ startAt, className }: ElapsedTimeProps): ReactNode {
  const elapsedTime = useClockValue((now) => formatElapsedTime(startAt, now));

  return (
    <Text
      role="timer"
      adjustsFontSizeToFit
      numberOfLines={1}
      variant="title"
      className={className}
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {elapsedTime}
    </Text>
  );
}
