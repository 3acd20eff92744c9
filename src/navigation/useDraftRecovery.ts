import type { InitialState } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAppStore } from '@/hooks/useAppStore';
import { useErrorHandler } from '@/hooks/useErrorHandler';
import { resumePhotoImports } from '@/store/draft/photoImport.thunks';
import { selectSessionById } from '@/store/sessions/sessions.selectors';
import type { RootState } from '@/store/types';
import { reconcilePhotoFiles } from '@/store/unreadableData/unreadableData.thunks';
import type { RootStackParamList } from '@/types/routes';

function selectInitialState(state: RootState): InitialState | undefined {
  const { form, photoImports } = state.draft;
  const sessionId = form?.sessionId ?? photoImports.at(-1)?.sessionId;
  if (sessionId === undefined) return undefined;

  const screenNames: (keyof RootStackParamList)[] = [];
  if (selectSessionById(state, sessionId)) screenNames.push('SessionDetail');
  if (form) screenNames.push('SessionForm');
  return {
    routes: [{ name: 'Tabs' }, ...screenNames.map((name) => ({ name, params: { sessionId } }))],
  };
}

/** Finishes the previous process's work, and returns the navigation state that reopens its draft. */
export function useDraftRecovery(): InitialState | undefined {
  const store = useAppStore();
  const handleError = useErrorHandler('resumePhotoImports');
  const [initialState] = useState(() => selectInitialState(store.getState()));
  const resumeImports = useEffectEvent(() => store.dispatch(resumePhotoImports(handleError)));

  useEffect(() => {
    void resumeImports();
    // Listing the files is synchronous, so it waits until the first screen is mounted.
    const timerId = setTimeout(() => void store.dispatch(reconcilePhotoFiles()));
    return () => clearTimeout(timerId);
  }, [store]);

  return initialState;
}
