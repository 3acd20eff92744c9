import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { TextField } from '@/components/TextField';
import { useAppSelector } from '@/hooks/useAppStore';
import { getNameSuggestions } from '@/lib/sessions/nameGroups';
import {
  NAME_FIELD_LABELS,
  NAME_FIELDS,
  type NameField,
  type SessionFields,
} from '@/lib/sessions/session';
import { selectNameGroups } from '@/store/sessions/sessions.selectors';

const PLACEHOLDERS: Record<NameField, string> = {
  plot: 'Which bed, border or path?',
  weedType: 'What are you clearing?',
};

interface SuggestionsProps {
  name: NameField;
  typedText: string;
  onSelect: (suggestion: string) => void;
}

function Suggestions({ name, typedText, onSelect }: SuggestionsProps): ReactNode {
  const groups = useAppSelector((state) => selectNameGroups(state, name));
  const suggestions = getNameSuggestions(groups, typedText);

  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      className="-mx-4 mt-1 -mb-1"
      contentContainerClassName="gap-2 px-4"
    >
      {suggestions.map((suggestion) => (
        <Chip key={suggestion} label={suggestion} onPress={() => onSelect(suggestion)} />
      ))}
    </ScrollView>
  );
}

interface NameInputProps {
  control: Control<SessionFields>;
  name: NameField;
  isSuggesting: boolean;
  onSuggestingChange: (isSuggesting: boolean) => void;
}

function NameInput({ control, name, isSuggesting, onSuggestingChange }: NameInputProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  return (
    <View>
      <TextField
        ref={ref}
        label={NAME_FIELD_LABELS[name]}
        placeholder={PLACEHOLDERS[name]}
        autoCorrect={false}
        enterKeyHint="done"
        value={value}
        errorMessage={fieldState.error?.message}
        onFocus={() => onSuggestingChange(true)}
        onChangeText={(text) => {
          onChange(text);
          onSuggestingChange(true);
        }}
      />
      {isSuggesting && (
        <Suggestions
          name={name}
          typedText={value}
          onSelect={(suggestion) => {
            onChange(suggestion);
            onSuggestingChange(false);
          }}
        />
      )}
    </View>
  );
}

/** The Plot and Weed type fields, with suggestions under the one that was focused last. */
export function NameFields({ control }: { control: Control<SessionFields> }): ReactNode {
  // Blur does not hide the suggestions, because the form would shift in the middle of a tap.
  const [suggestingField, setSuggestingField] = useState<NameField | null>(null);

  return NAME_FIELDS.map((name) => (
    <NameInput
      key={name}
      control={control}
      name={name}
      isSuggesting={suggestingField === name}
      onSuggestingChange={(isSuggesting) => setSuggestingField(isSuggesting ? name : null)}
    />
  ));
}
