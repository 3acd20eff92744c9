import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { DeleteAllDataSheet } from '@/components/DeleteAllData.sheet';
import { ButtonRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { showSuccessToast } from '@/components/Toast';
import { useAppDispatch } from '@/hooks/useAppStore';
import { deleteAllData } from '@/store/deleteAllData';

export function DeleteAllDataSection(): ReactNode {
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleDismissed(isDeleted: boolean): void {
    setIsSheetOpen(false);
    if (isDeleted) showSuccessToast('All data deleted.');
  }

  return (
    <>
      <RowGroup>
        <ButtonRow
          glyph={Trash}
          tone="danger"
          title="Delete all data"
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <DeleteAllDataSheet
          deleteData={() => dispatch(deleteAllData())}
          onDismissed={handleDismissed}
        />
      )}
    </>
  );
}
