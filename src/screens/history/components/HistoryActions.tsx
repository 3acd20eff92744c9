import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { ActionBarButton } from '@/components/ActionBarButton';
import { LogAgainButton } from '@/components/session/LogAgainButton';
import { StartAction } from '@/components/session/StartAction';
import { ActionBar } from '@/layouts/ActionBar';
import type { Session } from '@/lib/sessions/session';

interface HistoryActionsProps {
  latestSession: Session;
  /** Adds Start now for the plot of latestSession. */
  hasStart: boolean;
}

export function HistoryActions({ latestSession, hasStart }: HistoryActionsProps): ReactNode {
  return (
    <ActionBar>
      {hasStart && (
        <StartAction
          plot={latestSession.plot}
          renderTrigger={(onPress) => (
            <ActionBarButton glyph={Play} label="Start now" onPress={onPress} />
          )}
        />
      )}
      <LogAgainButton session={latestSession} variant={hasStart ? 'secondary' : 'primary'} />
    </ActionBar>
  );
}
