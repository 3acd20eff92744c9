import { useSyncExternalStore } from 'react';
import { isDoubleTapPossible } from '@/feedback/doubleTap';

export function useIsDoubleTapPossible(): boolean {
  return useSyncExternalStore(isDoubleTapPossible.subscribe, isDoubleTapPossible.getValue);
}
