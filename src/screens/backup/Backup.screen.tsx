import type { ReactNode } from 'react';
import { FailureStep } from '@/layouts/steps/FailureStep';
import { ProgressStep } from '@/layouts/steps/ProgressStep';
import { BackupResult } from './components/BackupResult';
import { useBackupFlow } from './hooks/useBackupFlow';

const TITLE = 'Back up';

export function BackupScreen(): ReactNode {
  const { step, isCancelled, startBackup, cancelTask, shareFile } = useBackupFlow();
  const progressProps = { title: TITLE, isCancelled, onCancel: cancelTask };

  switch (step.status) {
    case 'archiving':
      return (
        <ProgressStep label="Creating your backup" fraction={step.fraction} {...progressProps} />
      );
    case 'cancelled':
      return <ProgressStep label="Cancelled" {...progressProps} />;
    case 'ready':
    case 'shared':
      return (
        <BackupResult
          file={step.file}
          isShared={step.status === 'shared'}
          onShare={() => shareFile(step.file)}
        />
      );
    case 'failed':
      return (
        <FailureStep
          title={TITLE}
          heading="Couldn't back up"
          message={step.message}
          actionLabel="Try again"
          onAction={startBackup}
        />
      );
  }
}
