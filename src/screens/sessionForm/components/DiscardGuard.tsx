import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
  onDiscard: () => void;
}

/** Asks before the screen closes through Cancel, the iOS swipe-down or Android's back button. */
export function DiscardGuard({ hasUnsavedChanges, onDiscard }: DiscardGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  // Without a change to confirm, the draft can still hold a photo that was added and removed.
  useEffect(
    () => (hasUnsavedChanges ? undefined : navigation.addListener('beforeRemove', onDiscard)),
    [navigation, hasUnsavedChanges, onDiscard],
  );

  function closeDialog(): void {
    setBlockedAction(null);
  }

  if (!blockedAction) return null;
  return (
    <Dialog
      title="Discard changes?"
      description="What you entered here will not be saved."
      onClose={closeDialog}
    >
      <Button
        variant="danger"
        label="Discard"
        onPress={() => {
          closeDialog();
          onDiscard();
          navigation.dispatch(blockedAction);
        }}
      />
      <Button variant="secondary" label="Keep editing" onPress={closeDialog} />
    </Dialog>
  );
}
