import { createObservable } from './observable';

export interface Overlay {
  id: string;
  kind: 'modal' | 'sheet' | 'dialog';
}

/** Every open modal screen, sheet and dialog, from the bottom one to the top one. */
export const openOverlays = createObservable<readonly Overlay[]>([]);

/** Lists overlay as open until the returned function is called. */
export function registerOverlay(overlay: Overlay): () => void {
  openOverlays.setValue([...openOverlays.getValue(), overlay]);
  return () => openOverlays.setValue(openOverlays.getValue().filter(({ id }) => id !== overlay.id));
}

export function hasOpenOverlay(): boolean {
  return openOverlays.getValue().length > 0;
}
