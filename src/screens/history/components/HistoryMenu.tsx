import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { ButtonRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSheetControl } from '@/hooks/useSheetControl';
import { useUndoToast } from '@/hooks/useUndoToast';
import { SUBJECT_FIELD_LABELS } from '@/lib/reports/historySubject';
import type { NameField } from '@/lib/sessions/session';
import { selectPlotSchedule } from '@/store/schedules/schedules.selectors';
import { setPlotArchived } from '@/store/schedules/schedules.thunks';

const ARCHIVE_ROW = {
  glyph: Archive,
  title: 'Archive',
  description: 'Hide it from your plots, and keep its sessions and totals',
};
const UNARCHIVE_ROW = {
  glyph: ArchiveRestore,
  title: 'Unarchive',
  description: 'Show it with your plots again',
};

interface HistoryMenuProps {
  field: NameField;
  name: string;
  onRename: () => void;
}

export function HistoryMenu({ field, name, onRename }: HistoryMenuProps): ReactNode {
  const dispatch = useAppDispatch();
  const sheet = useSheetControl();
  const showUndoToast = useUndoToast();
  const isArchived = useAppSelector(
    (state) => selectPlotSchedule(state, name)?.isArchived ?? false,
  );
  const title = `${SUBJECT_FIELD_LABELS[field]} options`;

  const { startAction: toggleArchived } = useAsyncAction(async () => {
    await dispatch(setPlotArchived(name, !isArchived));
    showUndoToast(`${name} ${isArchived ? 'unarchived' : 'archived'}`, () =>
      dispatch(setPlotArchived(name, isArchived)),
    );
  });

  return (
    <View>
      <IconButton glyph={Ellipsis} accessibilityLabel={title} onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet control={sheet} title={title}>
          <View className="overflow-hidden rounded-3xl border border-separator">
            <RowGroup>
              <ButtonRow
                glyph={Pencil}
                title="Rename"
                description="Change it in every session, or merge it with another"
                onPress={() => sheet.close(onRename)}
              />
              {field === 'plot' && (
                <ButtonRow
                  {...(isArchived ? UNARCHIVE_ROW : ARCHIVE_ROW)}
                  onPress={() => sheet.close(toggleArchived)}
                />
              )}
            </RowGroup>
          </View>
        </Sheet>
      )}
    </View>
  );
}
