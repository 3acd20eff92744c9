import type { FakeReminderScheduler } from '../fakes/fakeReminderScheduler';

const POLL_INTERVAL_MS = 1000;
const VISIBILITY_MS = 10_000;

/** Shows each due notification as a banner, as the operating system would. */
export function startNotificationDelivery(scheduler: FakeReminderScheduler): void {
  setInterval(() => {
    for (const { message } of scheduler.deliverDueNotifications()) {
      const banner = document.createElement('button');
      banner.className = 'preview-notification';
      banner.textContent = message;
      banner.onclick = () => {
        banner.remove();
        scheduler.tapNotification();
      };
      document.body.append(banner);
      setTimeout(() => banner.remove(), VISIBILITY_MS);
    }
  }, POLL_INTERVAL_MS);
}
