import type { ReactNode } from 'react';
import { Button, type ButtonProps } from './Button';

/** A Button that shares a row with one other, and takes its own row when they do not fit. */
export function ActionBarButton(props: Omit<ButtonProps, 'className'>): ReactNode {
  return <Button className="min-w-[47%] grow px-3" {...props} />;
}
