import type { ReactNode } from 'react';
import { FailureStep } from '@/layouts/steps/FailureStep';
import { InvalidFileStep } from '@/layouts/steps/InvalidFileStep';
import { ProgressStep } from '@/layouts/steps/ProgressStep';
import type { RootScreenProps } from '@/types/routes';
import { DateOrderStep } from './components/DateOrderStep';
import { MatchingStep } from './components/matching/MatchingStep';
import { PreviewStep } from './components/preview/PreviewStep';
import { ResultStep } from './components/ResultStep';
import { useImportFlow } from './hooks/useImportFlow';
import { useStepNavigation } from './hooks/useStepNavigation';

const TITLE = 'Import a CSV file';

export function ImportScreen({ navigation, route }: RootScreenProps<'Import'>): ReactNode {
  const { fileUri, sizeBytes, fileName = 'Your file' } = route.params;
  const { step, showMatching, showPreview, startImport, startUndo } = useImportFlow(
    fileUri,
    sizeBytes,
  );
  useStepNavigation(step, showMatching);

  function pickAnotherFile(): void {
    navigation.popTo('Tabs', { screen: 'Settings', params: { shouldStartImport: true } });
  }

  switch (step.status) {
    case 'running':
      return <ProgressStep title={TITLE} label={step.label} fraction={step.fraction} />;
    case 'invalid':
      return <InvalidFileStep title={TITLE} message={step.message} onPickFile={pickAnotherFile} />;
    case 'matching':
      return (
        <MatchingStep
          fileName={fileName}
          source={step.source}
          onChange={showMatching}
          onPreview={() => showPreview(step.source)}
        />
      );
    case 'date_order':
      return (
        <DateOrderStep
          error={step.error}
          onSelect={(dateOrder) => showPreview({ ...step.source, dateOrder })}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          preview={step}
          onDateOrderChange={(dateOrder) => showPreview({ ...step.source, dateOrder })}
          onImport={() => startImport(step)}
          onPickFile={pickAnotherFile}
        />
      );
    case 'result':
      return (
        <ResultStep
          preview={step.preview}
          result={step.result}
          onRetry={() => startImport(step.preview)}
          onUndo={() => startUndo(step.preview)}
          onViewRecords={() => navigation.popTo('Tabs', { screen: 'Records' })}
        />
      );
    case 'undo_failed':
      return (
        <FailureStep
          title={TITLE}
          heading="Undo stopped"
          message={step.message}
          actionLabel="Try again"
          onAction={() => startUndo(step.preview)}
        />
      );
  }
}
