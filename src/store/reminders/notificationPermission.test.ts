import type { NotificationPermissionStatus } from '@/services/reminderScheduler.service';
import { buildPlotSchedule, buildSession } from '@test/builders';
import { createTestStore } from '@test/createTestStore';
import { requestDueNotificationPermission } from './notificationPermission';

async function createScheduledStore(permission: NotificationPermissionStatus) {
  const { services, store } = await createTestStore({
    sessions: [buildSession()],
    plotSchedules: [buildPlotSchedule()],
  });
  services.reminderScheduler.permission = permission;
  return { services, store, scheduler: services.reminderScheduler };
}

describe('requestDueNotificationPermission', () => {
  it.each(['granted', 'denied'] as const)('resolves with the answer %s', async (answer) => {
    const { store, scheduler } = await createScheduledStore('undetermined');
    scheduler.promptAnswer = answer;

    expect(await store.dispatch(requestDueNotificationPermission())).toBe(answer);
  });

  it.each(['granted', 'denied'] as const)('makes no request when already %s', async (status) => {
    const { store, scheduler } = await createScheduledStore(status);
    const requestPermission = jest.spyOn(scheduler, 'requestPermission');

    expect(await store.dispatch(requestDueNotificationPermission())).toBe(status);
    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('schedules the due notifications once granted', async () => {
    const { store, scheduler } = await createScheduledStore('undetermined');

    await store.dispatch(requestDueNotificationPermission());

    expect([...scheduler.pendingNotifications.keys()]).toEqual([
      'due:2027-07-02',
      'due:2027-07-09',
    ]);
  });

  it('logs a failed request and resolves with denied', async () => {
    const { services, store, scheduler } = await createScheduledStore('undetermined');
    jest.spyOn(scheduler, 'requestPermission').mockRejectedValue(new Error('No activity'));

    expect(await store.dispatch(requestDueNotificationPermission())).toBe('denied');
    expect(services.errorLog.readLog()).toContain('requestNotificationPermission');
  });
});
