import type { InitialState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppDispatch } from '@/hooks/useAppStore';
import type { Draft } from '@/lib/sessions/draft';
import { deleteUnreferencedPhotoFiles } from '@/store/photos/deleteUnreferencedPhotoFiles';
import { clearDraft, readDraft } from '@/store/photos/draft.thunks';
import type { RootStackParamList } from '@/types/routes';

interface InitialRoute {
  name: keyof RootStackParamList;
  params?: RootStackParamList['SessionDetail' | 'SessionForm'];
}

function getInitialRoutes(recoveredDraft: Draft): InitialRoute[] {
  const { sessionId, sessionUpdatedAt, form } = recoveredDraft;
  const params = { sessionId, recoveredDraft };

  if (form === null) return [{ name: 'Tabs' }, { name: 'SessionDetail', params }];
  if (sessionUpdatedAt === null) return [{ name: 'Tabs' }, { name: 'SessionForm', params }];
  return [
    { name: 'Tabs' },
    { name: 'SessionDetail', params: { sessionId } },
    { name: 'SessionForm', params },
  ];
}

/**
 * Handles what the previous process left. With a draft, returns the navigation state that reopens
 * its screen. Without one, deletes the unreferenced photo files.
 */
export function usePhotoRecovery(): InitialState | undefined {
  const dispatch = useAppDispatch();
  const [draft] = useState(() => dispatch(readDraft()));

  useEffect(() => {
    // The reopened screen imports the picker's image at once, and that file has no record yet.
    if (draft) return;
    dispatch(clearDraft());
    // Listing the files is synchronous, so it waits until the first screen is mounted.
    const timer = setTimeout(() => dispatch(deleteUnreferencedPhotoFiles()));
    return () => clearTimeout(timer);
  }, [dispatch, draft]);

  return draft ? { routes: getInitialRoutes(draft) } : undefined;
}
