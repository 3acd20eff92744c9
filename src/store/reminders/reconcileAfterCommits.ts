import type { Mutex } from 'async-mutex';
import { waitForTimeout } from '@/lib/time/wait';
import type { AppStore } from '../types';
import { selectNotificationDependencies } from './notifications.selectors';
import { reconcileNotifications } from './reconcileNotifications';
import { withReminderLock } from './reminderLock';

/** Longer than the gap between an import's commits, and shorter than it takes to leave the app. */
const DEBOUNCE_DELAY_MS = 100;

/** Reconciles the notifications once after each series of commits that can affect them. */
export function reconcileAfterCommits(store: AppStore, commitMutex: Mutex): void {
  let latestDependencies = selectNotificationDependencies(store.getState());

  async function reconcileUnlessSuperseded(dependencies: unknown[]): Promise<void> {
    // The delay starts after the write, which can itself take longer than the delay.
    await commitMutex.waitForUnlock();
    await waitForTimeout(DEBOUNCE_DELAY_MS);
    if (dependencies !== latestDependencies) return;
    await store.dispatch(withReminderLock(reconcileNotifications('changed')));
  }

  store.subscribe(() => {
    const dependencies = selectNotificationDependencies(store.getState());
    if (dependencies.every((value, index) => value === latestDependencies[index])) return;
    latestDependencies = dependencies;
    void reconcileUnlessSuperseded(dependencies);
  });
}
