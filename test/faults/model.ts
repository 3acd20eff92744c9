import type { SessionFields } from '@/lib/sessions/session';
import type { AppStore } from '@/store/types';
import type { FakeServices } from '@dev/fakes/createFakeServices';

interface ModelSession extends SessionFields {
  id: string;
  photoCount: number;
}

/** What the app has confirmed to the user. It changes only when an operation reports success. */
export interface Model {
  /** Newest first. */
  sessions: ModelSession[];
  reminders: { fireAt: string; message: string }[];
}

export interface System {
  services: FakeServices;
  store: AppStore;
}
