import type { ReactNode } from 'react';
import { useCalendar } from '@/hooks/useCalendar';
import { formatSessionDuration } from '@/lib/sessions/duration';
import { METHOD_LABELS } from '@/lib/sessions/method';
import { findSearchExcerpt } from '@/lib/sessions/searchExcerpt';
import type { Session } from '@/lib/sessions/session';
import { SwipeableRow } from '../SwipeableRow';
import { SessionRowContent, type HiddenField } from './SessionRowContent';
import { SessionRowNotes } from './SessionRowNotes';

interface SessionRowProps {
  session: Session;
  hiddenField: HiddenField | undefined;
  searchQuery: string;
  onPress: (session: Session) => void;
  onDelete: (session: Session) => void;
}

export function SessionRow({
  session,
  hiddenField,
  searchQuery,
  onPress,
  onDelete,
}: SessionRowProps): ReactNode {
  const { formatDateTime } = useCalendar();
  const { id, plot, weedType, method, startAt } = session;
  const notesSegments = hiddenField
    ? [{ text: session.notes.trim(), isMatch: false }]
    : findSearchExcerpt(session, searchQuery);
  const notesText = notesSegments.map(({ text }) => text).join('');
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
      accessibilityHint={notesText}
      className="rounded-3xl bg-surface active:bg-surface-secondary"
      onPress={() => onPress(session)}
      onDelete={() => onDelete(session)}
    >
      <SessionRowContent
        session={session}
        hiddenField={hiddenField}
        notesElement={notesText !== '' && <SessionRowNotes segments={notesSegments} />}
        className="bg-transparent"
      />
    </SwipeableRow>
  );
}
