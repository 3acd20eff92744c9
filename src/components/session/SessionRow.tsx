import type { ReactNode } from 'react';
import { useCalendar } from '@/hooks/useCalendar';
import { formatSessionDuration } from '@/lib/sessions/duration';
import { METHOD_LABELS } from '@/lib/sessions/method';
import type { Session } from '@/lib/sessions/session';
import { SwipeableRow } from '../SwipeableRow';
import { Text } from '../Text';
import { SessionRowContent, type HiddenField } from './SessionRowContent';

interface SessionRowProps {
  session: Session;
  hiddenField: HiddenField | undefined;
  onPress: (session: Session) => void;
  onDelete: (session: Session) => void;
}

export function SessionRow({
  session,
  hiddenField,
  onPress,
  onDelete,
}: SessionRowProps): ReactNode {
  const { formatDateTime } = useCalendar();
  const { id, plot, weedType, method, startAt } = session;
  const notes = hiddenField ? session.notes.trim() : '';
  const labelParts = [
    plot,
    weedType,
    METHOD_LABELS[method],
    formatDateTime(startAt),
    formatSessionDuration(session),
  ];

  return (
    <SwipeableRow
      itemId={id}
      accessibilityLabel={labelParts.join(', ')}
      className="rounded-3xl bg-surface active:bg-surface-secondary"
      onPress={() => onPress(session)}
      onDelete={() => onDelete(session)}
    >
      <SessionRowContent
        session={session}
        hiddenField={hiddenField}
        notesElement={
          notes !== '' && (
            <Text variant="caption" numberOfLines={2}>
              {notes}
            </Text>
          )
        }
        className="bg-transparent"
      />
    </SwipeableRow>
  );
}
