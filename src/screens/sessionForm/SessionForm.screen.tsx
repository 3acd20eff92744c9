import { useEffect, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { LongSessionDialog } from '@/components/session/LongSessionDialog';
import { ModalLayout } from '@/layouts/Modal.layout';
import type { RootScreenProps } from '@/navigation/routes';
import { DiscardGuard } from './components/DiscardGuard';
import { MethodField } from './components/MethodField';
import { NameFields } from './components/NameFields';
import { NotesField } from './components/NotesField';
import { TimeFields } from './components/TimeFields';
import { useSessionForm } from './hooks/useSessionForm';

export function SessionFormScreen({
  navigation,
  route,
}: RootScreenProps<'SessionForm'>): ReactNode {
  const form = useSessionForm(route.params);
  const { control, sessionId, isNew, isSaved, fieldsToConfirm } = form;

  // Closing waits for this render, in which DiscardGuard has stopped blocking it.
  useEffect(() => {
    if (!isSaved) return;
    if (isNew)
      navigation.popTo('Tabs', { screen: 'Records', params: { createdSessionId: sessionId } });
    else navigation.goBack();
  }, [isSaved, isNew, sessionId, navigation]);

  return (
    <ModalLayout
      title={isNew ? 'New session' : 'Edit session'}
      isSaving={form.isSaving}
      onCancel={() => navigation.goBack()}
      onSave={form.submitForm}
    >
      <NameFields control={control} />
      <MethodField control={control} />
      <TimeFields control={control} shouldOpenEndPicker={route.params.shouldOpenEndPicker} />
      <NotesField control={control} />
      <DiscardGuard hasUnsavedChanges={form.isDirty && !isSaved} />
      {fieldsToConfirm && (
        <LongSessionDialog timeRange={fieldsToConfirm} onClose={form.cancelConfirmation}>
          <Button label="Save anyway" onPress={() => form.saveFields(fieldsToConfirm)} />
          <Button variant="secondary" label="Change the times" onPress={form.cancelConfirmation} />
        </LongSessionDialog>
      )}
    </ModalLayout>
  );
}
