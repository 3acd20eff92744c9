import { Card } from 'heroui-native/card';
import { Separator } from 'heroui-native/separator';
import Users from 'lucide-react-native/icons/users';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile } from '@/components/IconTile';
import { ElapsedTime } from '@/components/session/ElapsedTime';
import { Text } from '@/components/Text';
import { useCalendar } from '@/hooks/useCalendar';
import { formatDuration, formatSessionDuration, getPersonMinutes } from '@/lib/sessions/duration';
import { isInProgress, type Session } from '@/lib/sessions/session';

function Figure({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <View accessible className="shrink">
      {children}
      <Text variant="caption">{label}</Text>
    </View>
  );
}

function TimeFigure({ label, timestamp }: { label: string; timestamp: string }): ReactNode {
  const { formatDate, formatTime } = useCalendar();

  return (
    <Figure label={`${label} · ${formatDate(timestamp)}`}>
      <Text variant="subheading">{formatTime(timestamp)}</Text>
    </Figure>
  );
}

function DurationFigure({ session }: { session: Session }): ReactNode {
  const durationText = formatSessionDuration(session);

  if (isInProgress(session)) {
    return (
      <Figure label={durationText}>
        <ElapsedTime startAt={session.startAt} className="text-accent" />
      </Figure>
    );
  }
  return (
    <Figure label="Duration">
      <Text variant="subheading" className={session.isUntimed ? 'text-muted' : 'text-accent'}>
        {durationText}
      </Text>
    </Figure>
  );
}

function PeopleRow({ session }: { session: Session }): ReactNode {
  const personMinutes = getPersonMinutes(session);

  return (
    <View className="flex-row flex-wrap items-center gap-3">
      <IconTile glyph={Users} />
      <View className="pr-4">
        <Figure label="People">
          <Text variant="subheading">{session.peopleCount}</Text>
        </Figure>
      </View>
      {personMinutes !== null && (
        <Figure label="Person-hours">
          <Text variant="subheading" className="text-accent">
            {formatDuration(personMinutes)}
          </Text>
        </Figure>
      )}
    </View>
  );
}

export function TimeCard({ session }: { session: Session }): ReactNode {
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-end justify-between gap-3">
        <TimeFigure label="Start" timestamp={session.startAt} />
        {session.endAt !== null && <TimeFigure label="End" timestamp={session.endAt} />}
        <DurationFigure session={session} />
      </View>
      {session.peopleCount > 1 && (
        <>
          <Separator />
          <PeopleRow session={session} />
        </>
      )}
    </Card>
  );
}
