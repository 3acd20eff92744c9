import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { LongSessionDialog } from '@/components/session/LongSessionDialog';
import { ModalLayout } from '@/layouts/Modal.layout';
import { MAX_NOTES_LENGTH } from '@/lib/sessions/session';
import type { RootScreenProps } from '@/types/routes';
import { DiscardGuard } from './components/DiscardGuard';
import { FormNotice } from './components/FormNotice';
import { FormTextField } from './components/FormTextField';
import { MethodFields } from './components/MethodFields';
import { PeopleField } from './components/PeopleField';
import { PhotosField } from './components/PhotosField';
import { PlotField } from './components/PlotField';
import { TimeFields } from './components/TimeFields';
import { WeedTypeField } from './components/WeedTypeField';
import { useCloseAfterSave } from './hooks/useCloseAfterSave';
import { useFieldUpdates } from './hooks/useFieldUpdates';
import { useFormDraft } from './hooks/useFormDraft';
import { useFormSource } from './hooks/useFormSource';
import { useFormSubmission } from './hooks/useFormSubmission';
import { useSectionScroll } from './hooks/useSectionScroll';
import { useSessionForm } from './hooks/useSessionForm';

export function SessionFormScreen({
  navigation,
  route,
}: RootScreenProps<'SessionForm'>): ReactNode {
  const source = useFormSource(route.params);
  const form = useSessionForm(source);
  const { setFields, selectPlot, selectDuration, getUserFieldNames } = useFieldUpdates(
    form,
    source,
  );
  const { layoutRef, registerSection, scrollToSection, scrollToFirstError } = useSectionScroll();
  const submission = useFormSubmission(form, source, scrollToFirstError);
  const draft = useFormDraft(form, source, submission.isSaved, getUserFieldNames);
  useCloseAfterSave(source, submission.isSaved);

  const { control } = form;
  const { isWaitingForPhotos, fieldsToConfirm, saveFields, cancelConfirmation } = submission;
  const title = source.storedFields ? 'Edit session' : 'New session';

  // On iOS the open end picker is inline, and starts below the visible area.
  const shouldScrollToTimeRef = useRef(route.params.shouldOpenEndPicker);
  function handleTimeLayout(): void {
    if (shouldScrollToTimeRef.current) scrollToSection('time');
    shouldScrollToTimeRef.current = false;
  }

  return (
    <ModalLayout
      ref={layoutRef}
      title={isWaitingForPhotos ? 'Saving…' : title}
      isSaving={submission.isSaving}
      onCancel={() => navigation.goBack()}
      onSave={submission.submitForm}
    >
      {source.isRecovered && (
        <FormNotice tone="info" message="Your unsaved changes were restored." />
      )}
      <View ref={registerSection('plot')}>
        <PlotField control={control} onChange={setFields} onSelectPlot={selectPlot} />
      </View>
      <View ref={registerSection('weedType')}>
        <WeedTypeField control={control} onChange={setFields} />
      </View>
      <MethodFields
        control={control}
        source={source}
        herbicideRef={registerSection('herbicide')}
        onChange={setFields}
      />
      <View ref={registerSection('time')} onLayout={handleTimeLayout}>
        <TimeFields
          control={control}
          shouldOpenEndPicker={route.params.shouldOpenEndPicker}
          onChange={setFields}
          onSelectDuration={selectDuration}
        />
      </View>
      <PhotosField
        sessionId={source.sessionId}
        storeDraft={draft.storeDraft}
        isWaitingForPhotos={isWaitingForPhotos}
      />
      <View ref={registerSection('notes')}>
        <FormTextField
          multiline
          control={control}
          name="notes"
          label="Notes"
          placeholder="Anything to remember next time?"
          lengthLimit={MAX_NOTES_LENGTH}
        />
      </View>
      <View ref={registerSection('people')}>
        <PeopleField control={control} />
      </View>
      <DiscardGuard hasUnsavedChanges={draft.hasUnsavedChanges} onDiscard={draft.discardDraft} />
      {fieldsToConfirm && (
        <LongSessionDialog timeRange={fieldsToConfirm} onClose={cancelConfirmation}>
          <Button label="Save anyway" onPress={() => saveFields(fieldsToConfirm)} />
          <Button variant="secondary" label="Change the times" onPress={cancelConfirmation} />
        </LongSessionDialog>
      )}
    </ModalLayout>
  );
}
