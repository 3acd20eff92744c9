import type { ReactNode } from 'react';
import type { DateTimePickerProps } from './dateTimePicker.types';

// tsc does not resolve the .ios.tsx and .android.tsx suffixes.
export function DateTimePicker(props: DateTimePickerProps): ReactNode;
