import { useRef, useState } from 'react';
import type { PhotoKind } from '@/lib/photos/photo';

export interface PendingPhoto {
  kind: PhotoKind;
}

interface PendingPhotos {
  pendingPhotos: PendingPhoto[];
  /** Lists a pending photo until task resolves. On failure, task must resolve to false. */
  trackTask: (kind: PhotoKind, task: Promise<boolean>) => void;
  /** Resolves to whether every pending task succeeded, including those tracked during the wait. */
  waitForTasks: () => Promise<boolean>;
}

export function usePendingPhotos(): PendingPhotos {
  const [pendingPhotos, setPendingPhotos] = useState<PendingPhoto[]>([]);
  const photosByTaskRef = useRef(new Map<Promise<boolean>, PendingPhoto>());

  function trackTask(kind: PhotoKind, task: Promise<boolean>): void {
    const photosByTask = photosByTaskRef.current;
    photosByTask.set(task, { kind });
    setPendingPhotos([...photosByTask.values()]);
    void task.then(() => {
      photosByTask.delete(task);
      setPendingPhotos([...photosByTask.values()]);
    });
  }

  async function waitForTasks(): Promise<boolean> {
    while (photosByTaskRef.current.size > 0) {
      const results = await Promise.all([...photosByTaskRef.current.keys()]);
      if (results.includes(false)) return false;
    }
    return true;
  }

  return { pendingPhotos, trackTask, waitForTasks };
}
