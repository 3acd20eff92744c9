import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { ButtonRow } from '@/components/Row';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCalendar } from '@/hooks/useCalendar';
import { selectSessionCount } from '@/store/sessions/sessions.selectors';
import { selectSettings } from '@/store/settings/settings.slice';
import type { RootNavigation } from '@/types/routes';

export function BackupRow(): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const { formatDate } = useCalendar();
  const hasSessions = useAppSelector(selectSessionCount) > 0;
  const { lastBackupAt } = useAppSelector(selectSettings);

  function getDescription(): string {
    if (!hasSessions) return 'No sessions to back up yet';
    if (lastBackupAt === null) return 'To move to a new phone';
    // The share sheet does not report whether the file was saved, so this claims only its creation.
    return `Backup file last created ${formatDate(lastBackupAt)}`;
  }

  return (
    <ButtonRow
      glyph={Archive}
      title="Back up with photos"
      description={getDescription()}
      isDisabled={!hasSessions}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
