import { Input, type InputProps } from 'heroui-native/input';
import { cn } from 'heroui-native/utils';
import type { ReactNode, Ref } from 'react';
import { View, type TextInput } from 'react-native';
import { tv } from 'tailwind-variants';
import { formatNumber } from '@/lib/count';
import { DoubleTapGuard } from './DoubleTapGuard';
import { FieldError } from './FieldError';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';

/** The fraction of lengthLimit from which the counter shows. */
const COUNTER_THRESHOLD = 0.9;

const getInputClassName = tv({
  base: 'border-[1.5px] px-4 text-[16px] ios:outline-0 android:[elevation:0]',
  variants: {
    isInvalid: { true: 'border-danger', false: 'border-transparent focus:border-accent' },
    isMultiline: { true: 'max-h-56 min-h-32 py-3' },
  },
});

export interface TextFieldProps extends InputProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  /** Shows a counter near this number of code points. Unlike maxLength, it never cuts the text. */
  lengthLimit?: number;
  ref?: Ref<TextInput>;
}

function FieldFooter({
  value = '',
  errorMessage,
  lengthLimit = Infinity,
}: Pick<TextFieldProps, 'value' | 'errorMessage' | 'lengthLimit'>): ReactNode {
  const codePointCount = Array.from(value).length;
  const hasCounter = codePointCount >= lengthLimit * COUNTER_THRESHOLD;

  if (!hasCounter && errorMessage === undefined) return null;
  return (
    <View className="flex-row">
      <View className="flex-1">
        <FieldError message={errorMessage} />
      </View>
      {hasCounter && (
        <Text
          variant="caption"
          className={cn('px-1.5', codePointCount > lengthLimit && 'font-semibold text-danger')}
        >
          {`${formatNumber(codePointCount)} of ${formatNumber(lengthLimit)}`}
        </Text>
      )}
    </View>
  );
}

/** Pass variant="secondary" on a surface, such as a sheet. */
export function TextField({
  label,
  hint,
  errorMessage,
  lengthLimit,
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
      <FieldFooter value={inputProps.value} errorMessage={errorMessage} lengthLimit={lengthLimit} />
    </View>
  );
}
