import { useEffect, useRef, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Button } from '@/components/Button';
import { LongSessionDialog } from '@/components/session/LongSessionDialog';
import { ModalLayout } from '@/layouts/Modal.layout';
import type { RootScreenProps } from '@/types/routes';
import { DiscardGuard } from './components/DiscardGuard';
import { MethodField } from './components/MethodField';
import { NameFields } from './components/NameFields';
import { NotesField } from './components/NotesField';
import { PhotosField } from './components/PhotosField';
import { TimeFields } from './components/TimeFields';
import { useSessionForm } from './hooks/useSessionForm';

export function SessionFormScreen({
  navigation,
  route,
}: RootScreenProps<'SessionForm'>): ReactNode {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const form = useSessionForm(route.params);
  const { control, isNew, isSaved, fieldsToConfirm } = form;
  const title = isNew ? 'New session' : 'Edit session';

  // Closing waits for this render, in which DiscardGuard has stopped blocking it.
  useEffect(() => {
    if (!isSaved) return;
    if (isNew) navigation.popTo('Tabs', { screen: 'Records' });
    else navigation.goBack();
  }, [isSaved, isNew, navigation]);

  return (
    <ModalLayout
      scrollRef={scrollRef}
      title={form.isWaitingForPhotos ? 'Saving…' : title}
      isSaving={form.isSaving}
      onCancel={() => navigation.goBack()}
      onSave={form.submitForm}
    >
      <NameFields control={control} />
      <MethodField control={control} />
      <TimeFields
        control={control}
        shouldOpenEndPicker={route.params.shouldOpenEndPicker}
        scrollToOffset={(y) => scrollRef.current?.scrollTo({ y })}
      />
      <PhotosField
        sessionId={form.sessionId}
        storeDraft={form.storeDraft}
        isWaitingForPhotos={form.isWaitingForPhotos}
      />
      <NotesField control={control} />
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges} onDiscard={form.discardForm} />
      {fieldsToConfirm && (
        <LongSessionDialog timeRange={fieldsToConfirm} onClose={form.cancelConfirmation}>
          <Button label="Save anyway" onPress={() => form.saveFields(fieldsToConfirm)} />
          <Button variant="secondary" label="Change the times" onPress={form.cancelConfirmation} />
        </LongSessionDialog>
      )}
    </ModalLayout>
  );
}
