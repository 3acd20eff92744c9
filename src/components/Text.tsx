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

// iOS shrinks text to 4 points when a fixed lineHeight exceeds the view by a rounding error.
const NATURAL_LINE_HEIGHT_STYLE = { lineHeight: undefined };

const MAX_LARGE_TITLE_LENGTH = 20;

/** Returns the variant for a title that is the user's text, and can be long. */
export function getTitleVariant(title: string): 'title' | 'heading' {
  return title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title';
}

export function Text({ variant, className, style, ...props }: TextProps): ReactNode {
  return (
    <NativeText
      className={getTextClassName({ variant, className })}
      style={[props.adjustsFontSizeToFit && NATURAL_LINE_HEIGHT_STYLE, style]}
      {...props}
    />
  );
}
