import type { ReactNode } from 'react';
import { ProblemList } from '@/components/transfer/ProblemList';
import { useCalendar } from '@/hooks/useCalendar';
import type { PhotoProblem } from '@/lib/backup/photoProblem';
import { formatCount } from '@/lib/count';
import { MAX_PHOTOS_PER_SESSION } from '@/lib/photos/photo';
import type { DateFormatter } from '@/lib/time/dateFormatter';
import type { ImportProblem } from '@/lib/transfer/importProblem';

const CAUSE_TEXTS: Record<PhotoProblem['cause'], string> = {
  photo_limit: `would go over the limit of ${MAX_PHOTOS_PER_SESSION} photos`,
  conflict: 'is already used by another session',
  missing_file: "isn't in this backup, so it will show as “Photo unavailable”",
  damaged_file: 'is damaged in this file. Another copy of the backup can still restore it',
};

/** The fields are getters, so that only the visible page of problems formats its dates. */
function describeProblem(
  { session, photo, cause }: PhotoProblem,
  { formatDate, formatTime }: DateFormatter,
): ImportProblem {
  return {
    get subject() {
      return `${session.plot} · ${formatDate(session.startAt)}`;
    },
    get cause() {
      return `The ${photo.kind} photo added at ${formatTime(photo.createdAt)} ${CAUSE_TEXTS[cause]}.`;
    },
  };
}

export function PhotoProblemList({ problems }: { problems: readonly PhotoProblem[] }): ReactNode {
  const calendar = useCalendar();

  return (
    <ProblemList
      title={`${formatCount(problems.length, 'photo')} left out`}
      problems={problems.map((problem) => describeProblem(problem, calendar))}
    />
  );
}
