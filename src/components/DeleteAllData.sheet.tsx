import { useState, type ReactNode } from 'react';
import { playLightHaptic } from '@/feedback/haptics';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { SheetControl } from '@/hooks/useSheetControl';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';

const CONFIRMATION_TEXT = 'DELETE';

interface DeleteAllDataSheetProps {
  control: SheetControl;
  deleteData: () => Promise<void>;
  onDeleted: () => void;
}

export function DeleteAllDataSheet({
  control,
  deleteData,
  onDeleted,
}: DeleteAllDataSheetProps): ReactNode {
  const [typedText, setTypedText] = useState('');
  const { startAction: confirmDelete } = useAsyncAction(async () => {
    await deleteData();
    playLightHaptic();
    control.close(onDeleted);
  }, "Couldn't delete everything. Try again.");

  return (
    <Sheet control={control} title="Delete all data?">
      <Text className="text-muted">
        {
          "Every session, photo, schedule and reminder will be removed from this phone. This can't be undone."
        }
      </Text>
      <TextField
        label={`Type ${CONFIRMATION_TEXT} to confirm`}
        variant="secondary"
        autoCapitalize="characters"
        autoCorrect={false}
        value={typedText}
        onChangeText={setTypedText}
      />
      <Button
        variant="danger"
        label="Delete everything"
        isDisabled={typedText.trim() !== CONFIRMATION_TEXT}
        onPress={confirmDelete}
      />
    </Sheet>
  );
}
