import type { ReactNode } from 'react';
import { ProblemList } from '@/components/transfer/ProblemList';
import { useCalendar } from '@/hooks/useCalendar';
import type { PhotoProblem } from '@/lib/backup/photoProblem';
import { formatCount } from '@/lib/count';
import { MAX_PHOTOS_PER_SESSION } from '@/lib/photos/photo';

const CAUSE_TEXTS: Record<PhotoProblem['cause'], string> = {
  photo_limit: `would go over the limit of ${MAX_PHOTOS_PER_SESSION} photos`,
  conflict: 'is already used by another session',
  missing_file: "isn't in this backup, so it will show as “Photo unavailable”",
  damaged_file: 'is damaged in this file. Another copy of the backup can still restore it',
};

export function PhotoProblemList({ problems }: { problems: readonly PhotoProblem[] }): ReactNode {
  const { formatDate, formatTime } = useCalendar();

  return (
    <ProblemList
      title={`${formatCount(problems.length, 'photo')} left out`}
      problems={problems.map(({ session, photo, cause }) => ({
        subject: `${session.plot} · ${formatDate(session.startAt)}`,
        cause: `The ${photo.kind} photo added at ${formatTime(photo.createdAt)} ${CAUSE_TEXTS[cause]}.`,
      }))}
    />
  );
}
