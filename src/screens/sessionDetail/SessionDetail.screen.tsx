import { useIsFocused } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { IconButton } from '@/components/IconButton';
import { DeleteSessionDialog } from '@/components/session/DeleteSessionDialog';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLastDefined } from '@/hooks/useLastDefined';
import { ScreenLayout } from '@/layouts/Screen.layout';
import { ScrollContent } from '@/layouts/ScrollContent';
import { StackHeader } from '@/layouts/StackHeader';
import { selectSessionById } from '@/store/sessions/sessions.selectors';
import type { RootScreenProps } from '@/types/routes';
import { HistoryLinks } from './components/HistoryLinks';
import { LeadPhoto } from './components/LeadPhoto';
import { NotesCard } from './components/NotesCard';
import { PhotosCard } from './components/PhotosCard';
import { SessionActions } from './components/SessionActions';
import { SessionHeading } from './components/SessionHeading';
import { TimeCard } from './components/TimeCard';

export function SessionDetailScreen({
  navigation,
  route,
}: RootScreenProps<'SessionDetail'>): ReactNode {
  const { sessionId } = route.params;
  const storedSession = useAppSelector((state) => selectSessionById(state, sessionId));
  const session = useLastDefined(storedSession);
  const isFocused = useIsFocused();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  // The session can be deleted on a screen above this one, such as History.
  const closeIfDeleted = useEffectEvent(() => {
    if (!storedSession) navigation.goBack();
  });
  useEffect(() => {
    if (isFocused) closeIfDeleted();
  }, [isFocused]);

  function openPhoto(photoId: string): void {
    navigation.navigate('PhotoViewer', { sessionId, photoId });
  }

  if (!session) return null;
  return (
    <ScreenLayout
      header={
        <StackHeader>
          <IconButton
            glyph={Pencil}
            accessibilityLabel="Edit"
            onPress={() => navigation.navigate('SessionForm', { sessionId })}
          />
          <IconButton
            glyph={Trash}
            accessibilityLabel="Delete session"
            onPress={() => setIsDeleteDialogOpen(true)}
          />
        </StackHeader>
      }
      footer={<SessionActions session={session} />}
    >
      <ScrollContent>
        <SessionHeading session={session} />
        <LeadPhoto photos={session.photos} onOpenPhoto={openPhoto} />
        <TimeCard session={session} />
        <NotesCard notes={session.notes} />
        <PhotosCard session={session} onOpenPhoto={openPhoto} />
        <HistoryLinks session={session} />
      </ScrollContent>
      {isDeleteDialogOpen && (
        <DeleteSessionDialog
          session={session}
          onClose={() => setIsDeleteDialogOpen(false)}
          onDeleted={() => navigation.goBack()}
        />
      )}
    </ScreenLayout>
  );
}
