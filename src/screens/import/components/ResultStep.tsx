import type { ReactNode } from 'react';
import { ActionBarButton } from '@/components/ActionBarButton';
import { Notice } from '@/components/Notice';
import { SummaryCard } from '@/components/transfer/SummaryCard';
import { StepLayout } from '@/layouts/steps/StepLayout';
import { formatCount, formatNumber } from '@/lib/count';
import type { ImportResult } from '@/store/import/commitImport';
import type { ImportPreview } from '../importStep';
import { ImportSummary } from './ImportSummary';
import { RejectedRowList } from './RejectedRowList';
import { SessionSamples } from './SessionSamples';

interface ResultStepProps {
  preview: ImportPreview;
  result: ImportResult;
  onRetry: () => void;
  onUndo: () => void;
  onViewRecords: () => void;
}

export function ResultStep({
  preview: { conversion, plan },
  result: { storedCount, errorMessage },
  onRetry,
  onUndo,
  onViewRecords,
}: ResultStepProps): ReactNode {
  const isComplete = errorMessage === null;
  const actions = (
    <>
      {isComplete ? (
        <ActionBarButton label="View records" onPress={onViewRecords} />
      ) : (
        <ActionBarButton label="Try again" onPress={onRetry} />
      )}
      {storedCount > 0 && (
        <ActionBarButton variant="secondary" label="Undo import" onPress={onUndo} />
      )}
    </>
  );

  if (!isComplete) {
    return (
      <StepLayout title="Import stopped" actions={actions}>
        <Notice tone="error" message={errorMessage} />
        <SummaryCard
          title={`${formatNumber(storedCount)} of ${formatNumber(plan.newSessions.length)} imported`}
          subtitle="Nothing was lost. Try again to finish the rest."
        />
        <RejectedRowList errors={conversion.errors} />
      </StepLayout>
    );
  }
  return (
    <StepLayout title="Import finished" actions={actions}>
      <ImportSummary
        title={`${formatCount(storedCount, 'session')} added`}
        sessions={plan.newSessions}
      />
      <RejectedRowList errors={conversion.errors} />
      <SessionSamples title="Now in your records" sessions={plan.newSessions} />
    </StepLayout>
  );
}
