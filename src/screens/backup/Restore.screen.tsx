import type { ReactNode } from 'react';
import { FailureStep } from '@/layouts/steps/FailureStep';
import { InvalidFileStep } from '@/layouts/steps/InvalidFileStep';
import { ProgressStep } from '@/layouts/steps/ProgressStep';
import { formatCount, formatNumber } from '@/lib/count';
import { getErrorMessage } from '@/lib/errors/userFacingError';
import { formatFileSize } from '@/lib/transfer/fileSize';
import type { InterruptedRestore } from '@/store/backup/restoreBackup';
import type { RootScreenProps } from '@/types/routes';
import { RestorePreview } from './components/RestorePreview';
import { RestoreResult } from './components/RestoreResult';
import { useRestoreFlow } from './hooks/useRestoreFlow';

const TITLE = 'Restore a backup';

function describeInterruption({ error, storedCount, sessionCount }: InterruptedRestore): string {
  const causeText = getErrorMessage(error, 'Something went wrong.');
  if (sessionCount === 0) return `${causeText} Nothing was lost.`;
  return `${causeText} ${formatNumber(storedCount)} of ${formatCount(sessionCount, 'session')} restored, and nothing was lost. Try again to finish the rest.`;
}

export function RestoreScreen({ navigation, route }: RootScreenProps<'Restore'>): ReactNode {
  const { fileUri, fileName = 'Backup file', sizeBytes } = route.params;
  const { step, isCancelled, startReading, startRestore, cancelTask } = useRestoreFlow(fileUri);
  const progressProps = { title: TITLE, isCancelled, onCancel: cancelTask };

  function pickAnotherFile(): void {
    navigation.popTo('Tabs', { screen: 'Settings', params: { shouldStartImport: true } });
  }

  switch (step.status) {
    case 'reading':
      return <ProgressStep label="Checking the file" {...progressProps} />;
    case 'extracting':
      return <ProgressStep label="Unpacking" fraction={step.fraction} {...progressProps} />;
    case 'cancelled':
      return <ProgressStep label="Cancelled" {...progressProps} />;
    case 'committing':
      return <ProgressStep title={TITLE} label="Saving your records" fraction={step.fraction} />;
    case 'preview':
      return (
        <RestorePreview
          fileLabel={`${fileName} · ${formatFileSize(sizeBytes)}`}
          backup={step.backup}
          plan={step.plan}
          onConfirm={() => startRestore(step.backup)}
          onPickFile={pickAnotherFile}
        />
      );
    case 'completed':
      return (
        <RestoreResult
          result={step}
          onViewRecords={() => navigation.popTo('Tabs', { screen: 'Records' })}
        />
      );
    case 'invalid':
      return <InvalidFileStep title={TITLE} message={step.message} onPickFile={pickAnotherFile} />;
    case 'failed':
      return (
        <FailureStep
          title={TITLE}
          heading="Couldn't restore"
          message={`${step.message} Your records weren't changed.`}
          actionLabel="Try again"
          onAction={startReading}
        />
      );
    case 'interrupted':
      return (
        <FailureStep
          title={TITLE}
          heading="Restore stopped"
          message={describeInterruption(step)}
          actionLabel="Try again"
          onAction={() => startRestore(step.backup)}
        />
      );
  }
}
