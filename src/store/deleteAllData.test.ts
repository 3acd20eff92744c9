import { buildReminder } from '@test/builders';
import { createTestStore } from '@test/createTestStore';
import { deleteAllData } from './deleteAllData';
import { syncReminders } from './reminders/reminders.thunks';

describe('deleteAllData', () => {
  it('cancels the notification that a concurrent sync reschedules', async () => {
    const { services, store } = await createTestStore({ reminders: [buildReminder()] });

    await Promise.all([store.dispatch(syncReminders()), store.dispatch(deleteAllData())]);

    expect(services.reminderScheduler.pendingNotifications.size).toBe(0);
  });
});
