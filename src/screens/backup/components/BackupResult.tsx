import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { ActionBarButton } from '@/components/ActionBarButton';
import { SummaryCard } from '@/components/transfer/SummaryCard';
import { useAppSelector } from '@/hooks/useAppStore';
import { StepLayout } from '@/layouts/steps/StepLayout';
import { formatFileSize } from '@/lib/transfer/fileSize';
import type { BackupFile } from '@/store/backup/createBackup';
import { selectSessions } from '@/store/sessions/sessions.selectors';
import { CountGrid } from './CountGrid';
import { LatestSessions } from './LatestSessions';
import { OmittedData } from './OmittedData';

interface BackupResultProps {
  file: BackupFile;
  /** The share sheet does not report a cancel, so sharing stays available afterwards. */
  isShared: boolean;
  onShare: () => void;
}

export function BackupResult({ file, isShared, onShare }: BackupResultProps): ReactNode {
  const navigation = useNavigation();
  const sessions = useAppSelector(selectSessions);

  const actions = (
    <>
      <ActionBarButton
        variant={isShared ? 'secondary' : 'primary'}
        glyph={Share}
        label="Save or share"
        onPress={onShare}
      />
      {isShared && <ActionBarButton label="Done" onPress={() => navigation.goBack()} />}
    </>
  );

  return (
    <StepLayout title="Save your backup" actions={actions}>
      <SummaryCard
        title="Backup file ready"
        subtitle={`${file.fileName} · ${formatFileSize(file.sizeBytes)}`}
        description="Save it somewhere other than this phone, such as a cloud drive or a computer."
      />
      <OmittedData missingPhotoCount={file.missingPhotoCount} />
      <CountGrid title="In this backup" counts={file.counts} />
      <LatestSessions hasPhotoFiles title="Latest sessions" sessions={sessions} />
    </StepLayout>
  );
}
