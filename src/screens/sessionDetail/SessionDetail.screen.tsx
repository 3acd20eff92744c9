import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/IconButton';
import { DeleteSessionDialog } from '@/components/session/DeleteSessionDialog';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLastDefined } from '@/hooks/useLastDefined';
import { ScreenLayout } from '@/layouts/Screen.layout';
import { ScrollContent } from '@/layouts/ScrollContent';
import { StackHeader } from '@/layouts/StackHeader';
import type { RootScreenProps } from '@/navigation/routes';
import { selectSessionById } from '@/store/sessions/sessions.selectors';
import { HistoryLinks } from './components/HistoryLinks';
import { NotesCard } from './components/NotesCard';
import { SessionActions } from './components/SessionActions';
import { SessionHeading } from './components/SessionHeading';
import { TimeCard } from './components/TimeCard';

export function SessionDetailScreen({
  navigation,
  route,
}: RootScreenProps<'SessionDetail'>): ReactNode {
  const { sessionId } = route.params;
  const session = useLastDefined(useAppSelector((state) => selectSessionById(state, sessionId)));
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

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
        <TimeCard session={session} />
        <NotesCard notes={session.notes} />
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
