import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { ScrollView } from 'react-native';
import {
  MAX_NAME_LENGTH,
  NAME_FIELD_LABELS,
  type NameField,
  type SessionFields,
} from '@/lib/sessions/session';
import { FormTextField } from './FormTextField';

interface NameInputProps<Suggestion> {
  control: Control<SessionFields>;
  name: NameField;
  placeholder: string;
  onChangeText: (text: string) => void;
  suggestions: readonly Suggestion[];
  renderChip: (suggestion: Suggestion) => ReactNode;
}

/** A text field above one scrolling line of suggestions. */
export function NameInput<Suggestion extends { name: string }>({
  suggestions,
  renderChip,
  ...fieldProps
}: NameInputProps<Suggestion>): ReactNode {
  return (
    <>
      <FormTextField
        label={NAME_FIELD_LABELS[fieldProps.name]}
        lengthLimit={MAX_NAME_LENGTH}
        autoCorrect={false}
        enterKeyHint="done"
        {...fieldProps}
      />
      {suggestions.length > 0 && (
        <ScrollView
          // The key resets the scroll offset when the names change.
          key={suggestions.map(({ name }) => name).join()}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          className="-mx-4 mt-1 -mb-1"
          contentContainerClassName="gap-2 px-4"
        >
          {suggestions.map(renderChip)}
        </ScrollView>
      )}
    </>
  );
}
