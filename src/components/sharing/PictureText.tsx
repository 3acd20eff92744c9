import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { Text } from '../Text';
import { convertToPoints } from './pictureLayout';

const LINE_HEIGHT_RATIO = 1.3;

interface PictureTextProps {
  /** In picture units. */
  size: number;
  variant?: 'heading' | 'label';
  className?: string;
  children: string;
}

/** Text that ignores the theme and the phone's text size. */
export function PictureText({ size, variant, className, children }: PictureTextProps): ReactNode {
  const fontSize = convertToPoints(size);

  return (
    <Text
      variant={variant}
      allowFontScaling={false}
      className={cn('text-highlight-foreground', className)}
      style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
    >
      {children}
    </Text>
  );
}
