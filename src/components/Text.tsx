import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';

const getTextClassName = tv({
  base: 'text-foreground',
  variants: {
    variant: {
      title: 'font-display text-3xl',
      heading: 'font-display text-2xl',
      subheading: 'font-display text-xl',
      label: 'font-semibold text-base',
      body: 'font-normal text-base',
      caption: 'font-normal text-sm text-muted',
    },
  },
  defaultVariants: { variant: 'body' },
});

type TextProps = NativeTextProps & VariantProps<typeof getTextClassName>;

export function Text({ variant, className, ...props }: TextProps): ReactNode {
  return <NativeText className={getTextClassName({ variant, className })} {...props} />;
}
