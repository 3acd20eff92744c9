import type { ReactNode } from 'react';
import { ActionBarButton } from '@/components/ActionBarButton';
import { SummaryCard } from '@/components/transfer/SummaryCard';
import { useAppSelector } from '@/hooks/useAppStore';
import { StepLayout } from '@/layouts/steps/StepLayout';
import { formatLeadingCount } from '@/lib/backup/recordCounts';
import { formatCount } from '@/lib/count';
import type { CompletedRestore } from '@/store/backup/restoreBackup';
import { selectSessions } from '@/store/sessions/sessions.selectors';
import { CountGrid } from './CountGrid';
import { LatestSessions } from './LatestSessions';
import { NotificationProblemRow } from './NotificationProblemRow';
import { PhotoProblemList } from './PhotoProblemList';

interface RestoreResultProps {
  result: CompletedRestore;
  onViewRecords: () => void;
}

export function RestoreResult({ result, onViewRecords }: RestoreResultProps): ReactNode {
  const sessions = useAppSelector(selectSessions);
  const { counts, photoProblems, notificationProblem } = result;
  const isUnchanged = formatLeadingCount(counts) === null && !result.hasSettingChanges;

  return (
    <StepLayout
      title="Restore finished"
      actions={<ActionBarButton label="View records" onPress={onViewRecords} />}
    >
      <SummaryCard
        title={isUnchanged ? 'Nothing restored' : 'Backup restored'}
        subtitle={`Your records now hold ${formatCount(sessions.length, 'session')}`}
      />
      {notificationProblem && <NotificationProblemRow problem={notificationProblem} />}
      <PhotoProblemList problems={photoProblems} />
      <CountGrid title="Restored" counts={counts} />
      <LatestSessions hasPhotoFiles title="Latest sessions" sessions={sessions} />
    </StepLayout>
  );
}
