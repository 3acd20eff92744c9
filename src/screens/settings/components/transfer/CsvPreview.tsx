import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ProblemList } from '@/components/transfer/ProblemList';
import { formatCount } from '@/lib/count';
import { quoteValue } from '@/lib/csv/errors';
import { isLongerThan24Hours } from '@/lib/sessions/duration';
import type { ImportPlan } from '@/store/transfer/planImport';
import type { CsvSource } from '@/store/transfer/readImportFile';
import { CountCards } from './CountCards';
import { StepDescription } from './StepDescription';

interface CsvPreviewProps {
  source: CsvSource;
  plan: ImportPlan;
  onConfirm: () => void;
  onPickFile: () => void;
}

export function CsvPreview({ source, plan, onConfirm, onPickFile }: CsvPreviewProps): ReactNode {
  const newCount = plan.newSessions.length;
  const longSessionCount = plan.newSessions.filter(isLongerThan24Hours).length;

  return (
    <>
      <StepDescription
        text={
          newCount > 0
            ? 'New sessions are added to your records. Nothing is changed or deleted.'
            : 'This file has no sessions that can be added.'
        }
      />
      <CountCards
        countsByLabel={{
          'New sessions': newCount,
          'Rejected rows': source.rejections.length,
          'Already in Tilth, not changed': plan.unchangedCount,
        }}
      />
      {source.ignoredHeadings.length > 0 && (
        <Notice
          tone="info"
          message={`Columns left out: ${source.ignoredHeadings.map(quoteValue).join(', ')}. Tilth reads plot, weed type, method, start, end, duration minutes and notes.`}
        />
      )}
      {longSessionCount > 0 && (
        <Notice
          tone="info"
          message={`${formatCount(longSessionCount, 'session')} would last longer than 24 hours. Check the end dates in the file.`}
        />
      )}
      {newCount > 0 ? (
        <Button label={`Import ${formatCount(newCount, 'session')}`} onPress={onConfirm} />
      ) : (
        <Button variant="secondary" label="Choose another file" onPress={onPickFile} />
      )}
      <ProblemList title="Rejected rows" problems={source.rejections} />
    </>
  );
}
