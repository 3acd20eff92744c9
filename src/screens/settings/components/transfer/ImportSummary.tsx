import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useAppSettingsLink } from '@/hooks/useAppSettingsLink';
import { formatCount } from '@/lib/count';
import { MAX_UPCOMING_REMINDERS } from '@/lib/reminders/reminder';
import type { CompletedImport } from '@/store/transfer/applyImport';
import type { ReminderSkipCause } from '@/store/transfer/restoreReminders';

const SKIP_CAUSE_TEXTS: Record<ReminderSkipCause, string> = {
  permission_denied:
    "Allow notifications for Tilth in your phone's settings, then restore this backup again.",
  limit_reached: `You can have up to ${MAX_UPCOMING_REMINDERS} at a time.`,
  scheduling_failed: 'Restore this backup again to retry.',
};

/** Hermes has no Intl.ListFormat. */
function formatList(texts: readonly string[]): string {
  return [...texts.slice(0, -2), texts.slice(-2).join(' and ')].join(', ');
}

interface ImportSummaryProps {
  result: CompletedImport;
  /** "restored" or "imported". */
  participle: string;
  onViewRecords: () => void;
}

export function ImportSummary({
  result,
  participle,
  onViewRecords,
}: ImportSummaryProps): ReactNode {
  const openAppSettings = useAppSettingsLink();
  const { restoredCount, skipped } = result.reminders;
  const countsByNoun = {
    session: result.sessionCount,
    photo: result.photoCount,
    reminder: restoredCount,
  };
  const countTexts = Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));

  return (
    <>
      {countTexts.length > 0 && (
        <Notice tone="success" message={`${formatList(countTexts)} ${participle}.`} />
      )}
      {skipped && (
        <Notice
          tone="info"
          message={`${formatCount(skipped.count, 'reminder')} couldn't be set. ${SKIP_CAUSE_TEXTS[skipped.cause]}`}
        />
      )}
      <Button label="View records" onPress={onViewRecords} />
      {skipped?.cause === 'permission_denied' && (
        <Button
          variant="secondary"
          label="Open phone settings"
          className="-mt-2"
          onPress={openAppSettings}
        />
      )}
    </>
  );
}
