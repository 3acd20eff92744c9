import type { ReactNode } from 'react';
import { FailureStep } from './FailureStep';

interface InvalidFileStepProps {
  title: string;
  message: string;
  onPickFile: () => void;
}

export function InvalidFileStep({ title, message, onPickFile }: InvalidFileStepProps): ReactNode {
  return (
    <FailureStep
      title={title}
      heading="Can't use this file"
      message={message}
      actionLabel="Choose another file"
      onAction={onPickFile}
    />
  );
}
