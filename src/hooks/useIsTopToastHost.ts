import { useId, useLayoutEffect, useSyncExternalStore } from 'react';

let mountedHostIds: string[] = [];
const listeners = new Set<() => void>();

function setMountedHostIds(hostIds: string[]): void {
  mountedHostIds = hostIds;
  for (const listener of listeners) listener();
}

function subscribeToHosts(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** True in the most recently mounted caller. */
export function useIsTopToastHost(): boolean {
  const hostId = useId();

  useLayoutEffect(() => {
    setMountedHostIds([...mountedHostIds, hostId]);
    return () => setMountedHostIds(mountedHostIds.filter((id) => id !== hostId));
  }, [hostId]);

  return useSyncExternalStore(subscribeToHosts, () => mountedHostIds.at(-1) === hostId);
}
