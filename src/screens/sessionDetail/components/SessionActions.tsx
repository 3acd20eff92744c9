import CircleStop from 'lucide-react-native/icons/circle-stop';
import type { ReactNode } from 'react';
import { ActionBarButton } from '@/components/ActionBarButton';
import { RemindMeButton } from '@/components/reminder/RemindMeButton';
import { EndNowAction } from '@/components/session/EndNowAction';
import { LogAgainButton } from '@/components/session/LogAgainButton';
import { ActionBar } from '@/layouts/ActionBar';
import { isInProgress, type Session } from '@/lib/sessions/session';

export function SessionActions({ session }: { session: Session }): ReactNode {
  return (
    <ActionBar>
      {isInProgress(session) ? (
        <EndNowAction
          session={session}
          renderTrigger={(onPress) => (
            <ActionBarButton glyph={CircleStop} label="End now" onPress={onPress} />
          )}
        />
      ) : (
        <>
          <LogAgainButton session={session} />
          <RemindMeButton session={session} />
        </>
      )}
    </ActionBar>
  );
}
