import { Input, type InputProps } from 'heroui-native/input';
import type { ReactNode, Ref } from 'react';
import { View, type TextInput } from 'react-native';
import { tv } from 'tailwind-variants';
import { DoubleTapGuard } from './DoubleTapGuard';
import { FieldError } from './FieldError';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';

const getInputClassName = tv({
  base: 'border-[1.5px] px-4 text-[16px] ios:outline-0 android:[elevation:0]',
  variants: {
    isInvalid: { true: 'border-danger', false: 'border-transparent focus:border-accent' },
    isMultiline: { true: 'min-h-32 py-3' },
  },
});

interface TextFieldProps extends InputProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  ref?: Ref<TextInput>;
}

/** Pass variant="secondary" on a surface, such as a sheet. */
export function TextField({
  label,
  hint,
  errorMessage,
  multiline,
  ...inputProps
}: TextFieldProps): ReactNode {
  const isInvalid = errorMessage !== undefined;

  return (
    <View className="gap-2">
      <SectionLabel title={label}>
        {hint !== undefined && <Text variant="caption">{hint}</Text>}
      </SectionLabel>
      <DoubleTapGuard>
        <Input
          aria-label={label}
          isInvalid={isInvalid}
          multiline={multiline}
          textAlignVertical={multiline ? 'top' : 'center'}
          className={getInputClassName({ isInvalid, isMultiline: multiline })}
          {...inputProps}
        />
      </DoubleTapGuard>
      <FieldError message={errorMessage} />
    </View>
  );
}
