import type { ReactNode } from 'react';
import { ActionBarButton } from '@/components/ActionBarButton';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { SummaryCard } from '@/components/transfer/SummaryCard';
import { StepLayout } from '@/layouts/steps/StepLayout';
import { formatCount } from '@/lib/count';
import type { DateOrder } from '@/lib/csv/dateText';
import type { ImportPreview } from '../../importStep';
import { ImportSummary } from '../ImportSummary';
import { RejectedRowList } from '../RejectedRowList';
import { SessionSamples } from '../SessionSamples';
import { DateOrderRow } from './DateOrderRow';
import { PreviewDetails } from './PreviewDetails';

const TITLE = 'Check before importing';

interface PreviewStepProps {
  preview: ImportPreview;
  onDateOrderChange: (dateOrder: DateOrder) => void;
  onImport: () => void;
  onPickFile: () => void;
}

export function PreviewStep({
  preview,
  onDateOrderChange,
  onImport,
  onPickFile,
}: PreviewStepProps): ReactNode {
  const { errors, dateSample, dateOrder } = preview.conversion;
  const { newSessions, duplicateCount, limitMessage } = preview.plan;
  const duplicateText = `Your records already hold ${formatCount(duplicateCount, 'session')} from this file.`;
  const pickFileButton = <ActionBarButton label="Choose another file" onPress={onPickFile} />;

  if (newSessions.length === 0 && errors.length === 0) {
    return (
      <StepLayout title={TITLE} actions={pickFileButton}>
        <EmptyState title="Nothing new to import" description={duplicateText} />
      </StepLayout>
    );
  }

  if (newSessions.length === 0) {
    return (
      <StepLayout title={TITLE} actions={pickFileButton}>
        {duplicateCount > 0 ? (
          <SummaryCard title="Nothing new" subtitle={duplicateText} />
        ) : (
          <Notice
            tone="error"
            message="No row can be read. Go back to check the columns, or correct the file."
          />
        )}
        {dateSample && (
          <RowGroup>
            <DateOrderRow sample={dateSample} dateOrder={dateOrder} onChange={onDateOrderChange} />
          </RowGroup>
        )}
        <RejectedRowList errors={errors} />
      </StepLayout>
    );
  }

  const importButton = (
    <ActionBarButton
      label={`Import ${formatCount(newSessions.length, 'session')}`}
      onPress={onImport}
    />
  );
  return (
    <StepLayout title={TITLE} actions={limitMessage === null ? importButton : pickFileButton}>
      {limitMessage !== null && <Notice tone="error" message={limitMessage} />}
      <ImportSummary
        title={formatCount(newSessions.length, 'new session')}
        sessions={newSessions}
      />
      <PreviewDetails preview={preview} onDateOrderChange={onDateOrderChange} />
      <SessionSamples title="How they will look" sessions={newSessions} />
    </StepLayout>
  );
}
