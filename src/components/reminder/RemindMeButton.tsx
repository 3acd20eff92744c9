import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useSheetControl } from '@/hooks/useSheetControl';
import type { Session } from '@/lib/sessions/session';
import { ActionBarButton } from '../ActionBarButton';
import { ReminderSheet } from './Reminder.sheet';

export function RemindMeButton({ session }: { session: Session }): ReactNode {
  const sheet = useSheetControl();

  return (
    <>
      <ActionBarButton variant="secondary" glyph={Bell} label="Remind me" onPress={sheet.open} />
      {sheet.isOpen && (
        <ReminderSheet
          initialMessage={`Check ${session.plot} for ${session.weedType}`}
          control={sheet}
        />
      )}
    </>
  );
}
