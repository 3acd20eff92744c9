import { useId, useLayoutEffect, useSyncExternalStore } from 'react';
import { openOverlays, registerOverlay, type Overlay } from '@/feedback/overlayRegistry';

/** Registers the caller while isOpen holds, and returns its overlay id. */
export function useOverlay(kind: Overlay['kind'], isOpen = true): string {
  const id = useId();
  useLayoutEffect(() => (isOpen ? registerOverlay({ id, kind }) : undefined), [id, kind, isOpen]);
  return id;
}

export function useOpenOverlays(): readonly Overlay[] {
  return useSyncExternalStore(openOverlays.subscribe, openOverlays.getValue);
}
