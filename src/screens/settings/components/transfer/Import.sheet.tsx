import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { TaskProgress } from '@/components/transfer/TaskProgress';
import { formatCount, formatNumber } from '@/lib/count';
import { SAVE_FAILED_MESSAGE } from '@/lib/errors/userFacingError';
import type { InterruptedImport } from '@/store/transfer/applyImport';
import { hasChanges } from '@/store/transfer/planImport';
import { BackupPreview } from './BackupPreview';
import { CsvPreview } from './CsvPreview';
import { DateOrderQuestion } from './DateOrderQuestion';
import { ImportSummary } from './ImportSummary';
import type { ImportFlow, ImportStep } from '../../hooks/useImportFlow';

const BUSY_STEP_NAMES: ImportStep['name'][] = ['reading', 'extracting', 'committing'];
const PARTICIPLES = { backup: 'restored', csv: 'imported' };
const TITLES = {
  backup: {
    preview: 'Restore backup?',
    unchanged: 'Nothing to restore',
    busy: 'Restoring…',
    completed: 'Backup restored',
    interrupted: 'Restore stopped',
  },
  csv: {
    preview: 'Import CSV file?',
    unchanged: 'Nothing to import',
    busy: 'Importing…',
    completed: 'Import finished',
    interrupted: 'Import stopped',
  },
};

function getTitle(step: ImportStep): string {
  switch (step.name) {
    case 'reading':
      return 'Reading file…';
    case 'date_order':
      return 'Which date is this?';
    case 'refused':
      return "Can't use this file";
    case 'preview':
      return TITLES[step.source.kind][hasChanges(step.plan) ? 'preview' : 'unchanged'];
    case 'extracting':
    case 'committing':
      return TITLES[step.source.kind].busy;
    case 'completed':
    case 'interrupted':
      return TITLES[step.source.kind][step.name];
  }
}

function describeInterruption(
  { storedCount, sessionCount }: InterruptedImport,
  participle: string,
): string {
  if (sessionCount === 0) return `${SAVE_FAILED_MESSAGE} Nothing was lost.`;
  return `${SAVE_FAILED_MESSAGE} ${formatNumber(storedCount)} of ${formatCount(sessionCount, 'session')} ${participle}, and nothing was lost. Try again to finish the rest.`;
}

interface ImportSheetProps {
  step: ImportStep;
  flow: ImportFlow;
}

function StepContent({ step, flow }: ImportSheetProps): ReactNode {
  const cancelProps = { isCancelled: flow.isCancelled, onCancel: flow.cancelTask };
  const pickAnotherFile = (): void => flow.sheet.close(flow.pickFile);

  switch (step.name) {
    case 'reading':
      return <TaskProgress label="Checking its contents" {...cancelProps} />;
    case 'date_order':
      return (
        <DateOrderQuestion
          ambiguity={step.csv.ambiguity}
          onSelect={(dateOrder) => flow.selectDateOrder(step.csv, dateOrder)}
        />
      );
    case 'preview': {
      const { source, plan } = step;
      const previewProps = {
        plan,
        onConfirm: () => flow.confirmImport(source),
        onPickFile: pickAnotherFile,
      };
      if (source.kind === 'csv') return <CsvPreview source={source} {...previewProps} />;
      return <BackupPreview source={source} {...previewProps} />;
    }
    case 'extracting':
      return <TaskProgress label="Unpacking" fraction={step.fraction} {...cancelProps} />;
    case 'committing':
      return <TaskProgress label="Saving" fraction={step.fraction} />;
    case 'completed':
      return (
        <ImportSummary
          result={step.result}
          participle={PARTICIPLES[step.source.kind]}
          onViewRecords={flow.viewRecords}
        />
      );
    case 'interrupted':
      return (
        <>
          <Notice
            tone="error"
            message={describeInterruption(step.result, PARTICIPLES[step.source.kind])}
          />
          <Button label="Try again" onPress={() => flow.confirmImport(step.source)} />
        </>
      );
    case 'refused':
      return (
        <>
          <Notice tone="error" message={step.message} />
          <Button label="Choose another file" onPress={pickAnotherFile} />
        </>
      );
  }
}

export function ImportSheet({ step, flow }: ImportSheetProps): ReactNode {
  return (
    <Sheet
      title={getTitle(step)}
      isDismissible={!BUSY_STEP_NAMES.includes(step.name)}
      control={flow.sheet}
    >
      <StepContent step={step} flow={flow} />
    </Sheet>
  );
}
