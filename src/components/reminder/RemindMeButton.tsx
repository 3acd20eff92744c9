import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactNode } from 'react';
import type { Session } from '@/lib/sessions/session';
import { ActionBarButton } from '../ActionBarButton';
import { AddReminderSheet } from './AddReminder.sheet';

export function RemindMeButton({ session }: { session: Session }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ActionBarButton
        variant="secondary"
        glyph={Bell}
        label="Remind me"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AddReminderSheet
          initialMessage={`Check ${session.plot} for ${session.weedType}`}
          onDismissed={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
