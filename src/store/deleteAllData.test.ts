import { DEFAULT_SETTINGS } from '@/lib/settings';
import { buildReminder } from '@test/builders';
import { createTestStore } from '@test/createTestStore';
import { buildSessionWithPhotos } from '@test/photoData';
import { launchAfterEachProcessEnd, launchStore } from '@test/processEnds';
import { deleteAllData } from './deleteAllData';
import { syncReminders } from './reminders/reminders.thunks';

describe('deleteAllData', () => {
  it('cancels the notification that a concurrent sync reschedules', async () => {
    const { services, store } = await createTestStore({ reminders: [buildReminder()] });

    await Promise.all([store.dispatch(syncReminders()), store.dispatch(deleteAllData())]);

    expect(services.reminderScheduler.pendingNotifications.size).toBe(0);
  });

  it('deletes everything or nothing, and keeps trackingStatus, when the process ends at any write', async () => {
    const { services, store } = await createTestStore({
      sessions: [buildSessionWithPhotos(['before-1', 'after-1'])],
      settings: { ...DEFAULT_SETTINGS, trackingStatus: 'denied' },
    });

    const launches = await launchAfterEachProcessEnd(services.disk, () =>
      store.dispatch(deleteAllData()),
    );

    const [firstResult, ...laterResults] = launches.map((launch) => ({
      sessionCount: launch.store.getState().sessions.length,
      fileCount: launch.services.disk.files.size,
      trackingStatus: launch.store.getState().settings.trackingStatus,
    }));
    expect(firstResult).toEqual({ sessionCount: 1, fileCount: 2, trackingStatus: 'denied' });
    for (const result of laterResults) {
      expect(result).toEqual({ sessionCount: 0, fileCount: 0, trackingStatus: 'denied' });
    }
  });

  it('does not resume after a reported failure', async () => {
    const { services, store } = await createTestStore({ sessions: [buildSessionWithPhotos([])] });
    jest
      .spyOn(services.reminderScheduler, 'cancelAllReminders')
      .mockRejectedValueOnce(new Error('EIO'));
    await expect(store.dispatch(deleteAllData())).rejects.toThrow('EIO');

    const launch = await launchStore(services);

    expect(launch.store.getState().sessions).toHaveLength(1);
  });

  it("empties the picker's cache", async () => {
    const { services, store } = await createTestStore();
    await services.photoPicker.takePhoto();

    await store.dispatch(deleteAllData());

    expect(services.photoPicker.listCachedImages()).toEqual([]);
  });
});
