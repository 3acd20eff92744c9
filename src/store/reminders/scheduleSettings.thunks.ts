import { settingsSchema } from '@/lib/settings';
import { commitChange } from '../persistence/commitChange';
import { settingsChanged } from '../settings/settings.slice';
import type { AppThunk } from '../types';

const { shape } = settingsSchema;

/** timeOfDay is HH:mm. null turns the due notifications off. */
export function setDueNotificationTime(timeOfDay: string | null): AppThunk<Promise<void>> {
  return commitChange(() =>
    settingsChanged({ dueNotificationTime: shape.dueNotificationTime.parse(timeOfDay) }),
  );
}

/** No plot is due before localDate. null resumes the schedules. */
export function setSchedulesPausedUntil(localDate: string | null): AppThunk<Promise<void>> {
  return commitChange(() =>
    settingsChanged({ schedulesPausedUntil: shape.schedulesPausedUntil.parse(localDate) }),
  );
}
