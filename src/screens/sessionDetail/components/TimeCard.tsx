import { Card } from 'heroui-native/card';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { useCalendar } from '@/hooks/useCalendar';
import { formatSessionDuration } from '@/lib/sessions/duration';
import type { Session } from '@/lib/sessions/session';

interface TimeFigureProps {
  label: string;
  value: string;
  valueClassName?: string;
}

function TimeFigure({ label, value, valueClassName }: TimeFigureProps): ReactNode {
  return (
    <View accessible className="shrink">
      <Text variant="caption">{label}</Text>
      <Text variant="subheading" className={valueClassName}>
        {value}
      </Text>
    </View>
  );
}

export function TimeCard({ session }: { session: Session }): ReactNode {
  const { formatDate, formatTime } = useCalendar();
  const { startAt, endAt } = session;

  return (
    <Card className="flex-row flex-wrap justify-between gap-3">
      <TimeFigure label={`Start · ${formatDate(startAt)}`} value={formatTime(startAt)} />
      {endAt !== null && (
        <TimeFigure label={`End · ${formatDate(endAt)}`} value={formatTime(endAt)} />
      )}
      <TimeFigure
        label="Duration"
        value={formatSessionDuration(session)}
        valueClassName="text-accent"
      />
    </Card>
  );
}
