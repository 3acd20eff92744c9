import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { SheetControl } from '@/hooks/useSheetControl';
import { REMINDER_LIMIT_MESSAGE } from '@/lib/reminders/reminder';
import type { RootNavigation } from '@/types/routes';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';

export function ReminderLimitSheet({ control }: { control: SheetControl }): ReactNode {
  const navigation = useNavigation<RootNavigation>();

  function showReminders(): void {
    control.close(() => navigation.navigate('Tabs', { screen: 'Settings' }, { pop: true }));
  }

  return (
    <Sheet title="Reminders are full" control={control}>
      <Notice tone="info" message={REMINDER_LIMIT_MESSAGE} />
      <Button label="Show reminders" onPress={showReminders} />
    </Sheet>
  );
}
