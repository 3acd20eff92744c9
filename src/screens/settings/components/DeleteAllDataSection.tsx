import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { DeleteAllDataSheet } from '@/components/DeleteAllData.sheet';
import { ButtonRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { showSuccessToast } from '@/feedback/toast';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useSheetControl } from '@/hooks/useSheetControl';
import { deleteAllData } from '@/store/deleteAllData';

export function DeleteAllDataSection(): ReactNode {
  const dispatch = useAppDispatch();
  const sheet = useSheetControl();

  return (
    <>
      <RowGroup>
        <ButtonRow glyph={Trash} tone="danger" title="Delete all data" onPress={sheet.open} />
      </RowGroup>
      {sheet.isOpen && (
        <DeleteAllDataSheet
          deleteData={() => dispatch(deleteAllData())}
          control={sheet}
          onDeleted={() => showSuccessToast('All data deleted.')}
        />
      )}
    </>
  );
}
