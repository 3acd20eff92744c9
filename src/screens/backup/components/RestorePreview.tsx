import type { ReactNode } from 'react';
import { ActionBarButton } from '@/components/ActionBarButton';
import { Text } from '@/components/Text';
import { ProblemList } from '@/components/transfer/ProblemList';
import { SummaryCard } from '@/components/transfer/SummaryCard';
import { useCalendar } from '@/hooks/useCalendar';
import { StepLayout } from '@/layouts/steps/StepLayout';
import { formatLeadingCount } from '@/lib/backup/recordCounts';
import { formatCount } from '@/lib/count';
import type { RestorePlan } from '@/store/backup/planRestore';
import type { Backup } from '@/store/backup/readBackup';
import { CountGrid } from './CountGrid';
import { LatestSessions } from './LatestSessions';
import { PhotoProblemList } from './PhotoProblemList';
import { PlanDetails } from './PlanDetails';

interface RestorePreviewProps {
  /** The file's name and size. */
  fileLabel: string;
  backup: Backup;
  plan: RestorePlan;
  onConfirm: () => void;
  onPickFile: () => void;
}

export function RestorePreview({
  fileLabel,
  backup,
  plan,
  onConfirm,
  onPickFile,
}: RestorePreviewProps): ReactNode {
  const { formatFullDate, formatTime } = useCalendar();
  const countText = formatLeadingCount(plan.counts);
  const isUnchanged = countText === null && !plan.hasSettingChanges;
  const subtitle = `Backup made ${formatFullDate(backup.createdAt)} at ${formatTime(backup.createdAt)}`;
  const action = isUnchanged ? (
    <ActionBarButton label="Choose another file" onPress={onPickFile} />
  ) : (
    <ActionBarButton label="Restore" onPress={onConfirm} />
  );

  return (
    <StepLayout title="Check before restoring" actions={action}>
      <Text className="px-1.5 text-md text-muted">{fileLabel}</Text>
      {isUnchanged ? (
        <SummaryCard
          title="Nothing to restore"
          subtitle={subtitle}
          description="It has nothing that can be added to your records."
        />
      ) : (
        <SummaryCard
          title={`Restore ${countText ?? 'plot settings'}`}
          subtitle={subtitle}
          description="The newer copy of each record is kept, and nothing is deleted."
        />
      )}
      <PlanDetails plan={plan} />
      <ProblemList
        title={`${formatCount(backup.rejections.length, 'record')} left out`}
        problems={backup.rejections}
      />
      <PhotoProblemList problems={plan.photoProblems} />
      <CountGrid title="To restore" counts={plan.counts} />
      <LatestSessions
        title="Latest in this backup"
        sessions={backup.sessions}
        hasPhotoFiles={false}
      />
    </StepLayout>
  );
}
