import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TaskProgress } from '@/components/transfer/TaskProgress';
import { formatCount } from '@/lib/count';
import { formatFileSize } from '@/lib/transfer/fileSize';
import type { BackupFile } from '@/store/transfer/createBackup';
import { CountCards } from './CountCards';
import { StepDescription } from './StepDescription';
import type { BackupFlow, BackupStep } from '../../hooks/useBackupFlow';

const TITLES: Record<BackupStep['name'], string> = {
  packing: 'Creating backup…',
  ready: 'Backup file ready',
  failed: "Couldn't back up",
};

function BackupSummary({ file, onShare }: { file: BackupFile; onShare: () => void }): ReactNode {
  return (
    <>
      <StepDescription text="Save the file somewhere other than this phone, such as a cloud drive or a computer." />
      <CountCards countsByLabel={{ Sessions: file.sessionCount, Photos: file.photoCount }} />
      {file.missingPhotoCount > 0 && (
        <Notice
          tone="info"
          message={`The backup leaves out ${formatCount(file.missingPhotoCount, 'photo')} that couldn't be found on this phone.`}
        />
      )}
      <Button glyph={Share} label="Save or share" onPress={onShare} />
      <Text variant="caption" className="-mt-1.5 text-center">
        {`${file.fileName} · ${formatFileSize(file.sizeBytes)}`}
      </Text>
    </>
  );
}

export function BackupSheet({ step, flow }: { step: BackupStep; flow: BackupFlow }): ReactNode {
  return (
    <Sheet title={TITLES[step.name]} isDismissible={step.name !== 'packing'} control={flow.sheet}>
      {step.name === 'packing' && (
        <TaskProgress
          label="Packing"
          fraction={step.fraction}
          isCancelled={flow.isCancelled}
          onCancel={flow.cancelTask}
        />
      )}
      {step.name === 'ready' && (
        <BackupSummary file={step.file} onShare={() => flow.requestSharing(step.file)} />
      )}
      {step.name === 'failed' && (
        <>
          <Notice tone="error" message={step.message} />
          <Button label="Try again" onPress={flow.startBackup} />
        </>
      )}
    </Sheet>
  );
}
