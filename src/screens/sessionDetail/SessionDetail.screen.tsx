import { useIsFocused } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { ScheduleSuggestion } from '@/components/schedule/ScheduleSuggestion';
import { DeleteSessionDialog } from '@/components/session/DeleteSessionDialog';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLastDefined } from '@/hooks/useLastDefined';
import { CoverLayout } from '@/layouts/Cover.layout';
import type { Photo } from '@/lib/photos/photo';
import { selectSessionById } from '@/store/sessions/sessions.selectors';
import type { RootScreenProps } from '@/types/routes';
import { HerbicideCard } from './components/HerbicideCard';
import { HistoryLinks } from './components/HistoryLinks';
import { NotesCard } from './components/NotesCard';
import { PhotosCard } from './components/PhotosCard';
import { SessionActions } from './components/SessionActions';
import { SessionCover } from './components/SessionCover';
import { SessionHeading } from './components/SessionHeading';
import { ShareComparisonButton } from './components/ShareComparisonButton';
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

  function openPhoto(photo: Photo): void {
    navigation.navigate('PhotoViewer', { sessionId, photoId: photo.id });
  }

  if (!session) return null;
  return (
    <>
      <CoverLayout
        title={session.plot}
        cover={<SessionCover session={session} onOpenPhoto={openPhoto} />}
        isPhotoCover={session.photos.length > 0}
        headerActions={
          <>
            <ShareComparisonButton session={session} />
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
          </>
        }
        footer={<SessionActions session={session} />}
        renderContent={({ coverElement, scrollProps }) => (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-2.5"
            {...scrollProps}
          >
            {coverElement}
            <SessionHeading session={session} />
            <TimeCard session={session} />
            <HerbicideCard session={session} />
            <PhotosCard session={session} onOpenPhoto={openPhoto} />
            <NotesCard notes={session.notes} />
            <ScheduleSuggestion plot={session.plot} />
            <HistoryLinks session={session} />
          </ScrollView>
        )}
      />
      {isDeleteDialogOpen && (
        <DeleteSessionDialog
          session={session}
          onClose={() => setIsDeleteDialogOpen(false)}
          onDeleted={() => navigation.goBack()}
        />
      )}
    </>
  );
}
