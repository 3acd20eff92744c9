import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { ScreenLayout } from '@/layouts/Screen.layout';
import { ScrollContent } from '@/layouts/ScrollContent';
import { StackHeader } from '@/layouts/StackHeader';
import {
  getSubjectLabel,
  SUBJECT_FIELD_LABELS,
  type HistorySubject,
} from '@/lib/reports/historySubject';

export function EmptyHistory({ subject }: { subject: HistorySubject }): ReactNode {
  return (
    <ScreenLayout header={<StackHeader title={`${SUBJECT_FIELD_LABELS[subject.field]} history`} />}>
      <ScrollContent>
        <EmptyState
          title="No sessions left"
          description={`The sessions for ${getSubjectLabel(subject)} were deleted or changed.`}
        />
      </ScrollContent>
    </ScreenLayout>
  );
}
