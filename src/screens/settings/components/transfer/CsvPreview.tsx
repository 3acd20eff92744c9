import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { formatCount } from '@/lib/count';
import type { ImportPlan } from '@/store/transfer/planImport';
import type { CsvSource } from '@/store/transfer/readImportFile';
import { CountCards } from './CountCards';
import { ProblemList } from './ProblemList';
import { StepDescription } from './StepDescription';

interface CsvPreviewProps {
  source: CsvSource;
  plan: ImportPlan;
  onConfirm: () => void;
  onPickFile: () => void;
}

export function CsvPreview({ source, plan, onConfirm, onPickFile }: CsvPreviewProps): ReactNode {
  const newCount = plan.newSessions.length;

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
      {newCount > 0 ? (
        <Button label={`Import ${formatCount(newCount, 'session')}`} onPress={onConfirm} />
      ) : (
        <Button variant="secondary" label="Choose another file" onPress={onPickFile} />
      )}
      <ProblemList title="Rejected rows" problems={source.rejections} />
    </>
  );
}
