import { useState, type ReactNode } from 'react';
import { playLightHaptic } from '@/feedback/haptics';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';

const CONFIRMATION_TEXT = 'DELETE';

interface DeleteAllDataSheetProps {
  deleteData: () => Promise<void>;
  onDismissed: (isDeleted: boolean) => void;
}

export function DeleteAllDataSheet({
  deleteData,
  onDismissed,
}: DeleteAllDataSheetProps): ReactNode {
  const [typedText, setTypedText] = useState('');
  const [isDeleted, setIsDeleted] = useState(false);
  const { startAction: confirmDelete } = useAsyncAction(async () => {
    await deleteData();
    playLightHaptic();
    setIsDeleted(true);
  }, "Couldn't delete everything. Try again.");

  return (
    <Sheet
      title="Delete all data?"
      shouldDismiss={isDeleted}
      onDismissed={() => onDismissed(isDeleted)}
    >
      <Text className="text-muted">
        {"Every session, photo and reminder will be removed from this phone. This can't be undone."}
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
