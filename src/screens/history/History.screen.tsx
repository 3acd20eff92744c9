import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { LogAgainButton } from '@/components/session/LogAgainButton';
import { SessionList } from '@/components/session/SessionList';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCalendar } from '@/hooks/useCalendar';
import { useLastDefined } from '@/hooks/useLastDefined';
import { useSheetControl } from '@/hooks/useSheetControl';
import { ActionBar } from '@/layouts/ActionBar';
import { ScreenLayout } from '@/layouts/Screen.layout';
import { ScrollContent } from '@/layouts/ScrollContent';
import { StackHeader } from '@/layouts/StackHeader';
import { filterSessionsByPeriod, type Period } from '@/lib/reports/period';
import type { NameField } from '@/lib/sessions/session';
import { selectNameGroup } from '@/store/sessions/sessions.selectors';
import type { RootScreenProps } from '@/types/routes';
import { HistorySummary } from './components/HistorySummary';
import { RenameSheet } from './Rename.sheet';

const TITLES: Record<NameField, string> = { plot: 'Plot history', weedType: 'Weed history' };

export function HistoryScreen({ navigation, route }: RootScreenProps<'History'>): ReactNode {
  const { field, name } = route.params;
  const { today } = useCalendar();
  const [period, setPeriod] = useState<Period>('all_time');
  const renameSheet = useSheetControl();
  const storedGroup = useAppSelector((state) => selectNameGroup(state, field, name));
  const lastStoredGroup = useLastDefined(storedGroup);
  // A rename changes the sessions before it changes the name parameter.
  const group = renameSheet.isOpen ? lastStoredGroup : storedGroup;

  if (!group) {
    return (
      <ScreenLayout header={<StackHeader title={TITLES[field]} />}>
        <ScrollContent>
          <EmptyState
            title="No sessions left"
            description={`The sessions for ${name} were deleted or renamed.`}
          />
        </ScrollContent>
      </ScreenLayout>
    );
  }

  const periodSessions = filterSessionsByPeriod(group.sessions, period, today);
  return (
    <ScreenLayout
      header={
        <StackHeader title={TITLES[field]}>
          <IconButton
            glyph={Pencil}
            accessibilityLabel={`Rename ${group.name}`}
            onPress={renameSheet.open}
          />
        </StackHeader>
      }
      footer={
        <ActionBar>
          <LogAgainButton session={group.sessions[0]} />
        </ActionBar>
      }
    >
      <SessionList
        sessions={periodSessions}
        ListHeaderComponent={
          <HistorySummary
            group={group}
            period={period}
            periodSessions={periodSessions}
            onPeriodChange={setPeriod}
          />
        }
      />
      {renameSheet.isOpen && (
        <RenameSheet
          field={field}
          group={group}
          onRenamed={(newName) => navigation.setParams({ name: newName })}
          control={renameSheet}
        />
      )}
    </ScreenLayout>
  );
}
