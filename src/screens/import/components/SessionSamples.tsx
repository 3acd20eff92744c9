import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SectionLabel } from '@/components/SectionLabel';
import { SessionRowContent } from '@/components/session/SessionRowContent';
import { Text } from '@/components/Text';
import { formatNumber } from '@/lib/count';
import { HERBICIDE_FIELDS, type Session } from '@/lib/sessions/session';

const MAX_SAMPLE_COUNT = 5;

/** Returns the imported values that a session row does not show. */
function describeDetails(session: Session): string {
  const peopleText = session.peopleCount > 1 ? `${session.peopleCount} people` : '';
  return [
    peopleText,
    ...HERBICIDE_FIELDS.map((field) => session[field]),
    ...session.notes.split('\n'),
  ]
    .filter((text) => text.trim() !== '')
    .join(' · ');
}

interface SessionSamplesProps {
  title: string;
  sessions: readonly Session[];
}

/** Shows the first of sessions. */
export function SessionSamples({ title, sessions }: SessionSamplesProps): ReactNode {
  const hiddenCount = sessions.length - MAX_SAMPLE_COUNT;

  return (
    <View className="gap-2 pt-1.5">
      <SectionLabel title={title} />
      {sessions.slice(0, MAX_SAMPLE_COUNT).map((session) => {
        const detailsText = describeDetails(session);
        const notesElement = detailsText !== '' && (
          <Text variant="caption" numberOfLines={2}>
            {detailsText}
          </Text>
        );
        return (
          <View key={session.id} accessible>
            <SessionRowContent session={session} notesElement={notesElement} />
          </View>
        );
      })}
      {hiddenCount > 0 && (
        <Text variant="caption" className="text-center">
          {`and ${formatNumber(hiddenCount)} more`}
        </Text>
      )}
    </View>
  );
}
