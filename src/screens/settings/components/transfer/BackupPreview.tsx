import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ProblemList } from '@/components/transfer/ProblemList';
import { useCalendar } from '@/hooks/useCalendar';
import type { SkippedPhoto } from '@/lib/backup/mergeSessions';
import { formatCount } from '@/lib/count';
import { MAX_PHOTOS_PER_SESSION } from '@/lib/photos/photo';
import { hasChanges, type ImportPlan } from '@/store/transfer/planImport';
import type { BackupSource } from '@/store/transfer/readImportFile';
import { CountCards } from './CountCards';
import { StepDescription } from './StepDescription';

const SKIP_CAUSE_TEXTS: Record<SkippedPhoto['cause'], string> = {
  photo_limit: `would go over the limit of ${MAX_PHOTOS_PER_SESSION} photos`,
  conflict: 'is already used by another session',
};

interface BackupPreviewProps {
  source: BackupSource;
  plan: ImportPlan;
  onConfirm: () => void;
  onPickFile: () => void;
}

export function BackupPreview({
  source,
  plan,
  onConfirm,
  onPickFile,
}: BackupPreviewProps): ReactNode {
  const { formatDate, formatTime } = useCalendar();

  function formatDateAtTime(timestamp: string): string {
    return `${formatDate(timestamp)} at ${formatTime(timestamp)}`;
  }

  const outcomeText = hasChanges(plan)
    ? 'The newer copy of each session is kept, and nothing is deleted.'
    : 'It has nothing that can be added to your records.';
  const skippedPhotoProblems = plan.skippedPhotos.map(({ session, photo, cause }) => ({
    subject: `${session.plot} · ${formatDate(session.startAt)}`,
    cause: `The ${photo.kind} photo added ${formatDateAtTime(photo.createdAt)} ${SKIP_CAUSE_TEXTS[cause]}.`,
  }));

  return (
    <>
      <StepDescription text={`Made ${formatDateAtTime(source.createdAt)}. ${outcomeText}`} />
      <CountCards
        countsByLabel={{
          'New sessions': plan.newSessions.length,
          Updated: plan.updatedSessions.length,
          Unchanged: plan.unchangedCount,
          Rejected: source.rejections.length,
          'New photos': plan.photoFileUris.length,
          'New reminders': plan.reminders.length,
        }}
      />
      {plan.missingPhotoCount > 0 && (
        <Notice
          tone="info"
          message={`This backup has no file for ${formatCount(plan.missingPhotoCount, 'photo')}, which will show as “Photo unavailable”.`}
        />
      )}
      <ProblemList title="Photos left out" problems={skippedPhotoProblems} />
      {hasChanges(plan) ? (
        <Button label="Restore" onPress={onConfirm} />
      ) : (
        <Button variant="secondary" label="Choose another file" onPress={onPickFile} />
      )}
      <ProblemList title="Rejected records" problems={source.rejections} />
    </>
  );
}
