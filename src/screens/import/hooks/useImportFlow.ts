import { useEffect, useEffectEvent, useState } from 'react';
import { playLightHaptic } from '@/feedback/haptics';
import { showSuccessToast } from '@/feedback/toast';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useCancellableTask } from '@/hooks/useCancellableTask';
import { useServices } from '@/hooks/useServices';
import { formatCount } from '@/lib/count';
import { convertRows } from '@/lib/csv/convertRows';
import { findUnknownMethods } from '@/lib/csv/methodText';
import { suggestMapping } from '@/lib/csv/suggestMapping';
import { getErrorMessage } from '@/lib/errors/userFacingError';
import { discardPickedFile } from '@/store/backup/cachePickedFile';
import { commitImport, undoImport } from '@/store/import/commitImport';
import { planImport } from '@/store/import/planImport';
import { readCsvTable } from '@/store/import/readCsvTable';
import type { ImportPreview, ImportSource, ImportStep } from '../importStep';

const READING_LABEL = 'Reading the file';
const READ_FAILED_MESSAGE = "The file couldn't be opened. Save it to your phone and try again.";
/** A progress screen would only flash for a table up to this size. */
const MAX_IMMEDIATE_ROW_COUNT = 1000;

interface ImportFlow {
  step: ImportStep;
  showMatching: (source: ImportSource) => void;
  showPreview: (source: ImportSource) => void;
  startImport: (preview: ImportPreview) => void;
  startUndo: (preview: ImportPreview) => void;
}

function describeUndo(keptCount: number): string {
  if (keptCount === 0) return 'Import undone';
  return `Import undone, except for ${formatCount(keptCount, 'session')} that you changed`;
}

/** Reads the cached file at fileUri on mount, and deletes it on unmount. */
export function useImportFlow(fileUri: string, sizeBytes: number): ImportFlow {
  const dispatch = useAppDispatch();
  const { errorLog } = useServices();
  const { startTask } = useCancellableTask();
  const [step, setStep] = useState<ImportStep>({ status: 'running', label: READING_LABEL });

  function runWithProgress(
    label: string,
    createNextStep: (onProgress: (fraction: number) => void) => Promise<ImportStep>,
  ): void {
    const showProgress = (fraction?: number): void =>
      setStep({ status: 'running', label, fraction });
    startTask({
      onStart: showProgress,
      runTask: async () => setStep(await createNextStep(showProgress)),
      onError: (error) => {
        errorLog.reportError('importCsv', error);
        setStep({ status: 'invalid', message: getErrorMessage(error, READ_FAILED_MESSAGE) });
      },
    });
  }

  function createPreviewStep(source: ImportSource): ImportStep {
    const conversion = convertRows(source.table, source.mapping, source.dateOrder);
    if ('code' in conversion) return { status: 'date_order', source, error: conversion };
    return { status: 'preview', source, conversion, plan: dispatch(planImport(conversion.rows)) };
  }

  const startReading = useEffectEvent(() =>
    runWithProgress(READING_LABEL, async () => {
      const table = await dispatch(readCsvTable(fileUri, sizeBytes));
      const mapping = suggestMapping(table);
      const hasMatchingStep =
        !table.isExport || findUnknownMethods(table, mapping.columnIndexes.method).length > 0;
      const source = { table, mapping, hasMatchingStep };
      return hasMatchingStep ? { status: 'matching', source } : createPreviewStep(source);
    }),
  );
  useEffect(() => {
    startReading();
    return () => dispatch(discardPickedFile());
  }, [dispatch]);

  return {
    step,
    showMatching: (source) => setStep({ status: 'matching', source }),
    showPreview: (source) => {
      if (source.table.records.length <= MAX_IMMEDIATE_ROW_COUNT)
        setStep(createPreviewStep(source));
      else runWithProgress('Checking the rows', async () => createPreviewStep(source));
    },
    startImport: (preview) =>
      runWithProgress('Saving your sessions', async (onProgress) => {
        const result = await dispatch(commitImport(preview.plan, onProgress));
        if (result.errorMessage === null) playLightHaptic();
        return { status: 'result', preview, result };
      }),
    startUndo: (preview) =>
      runWithProgress('Undoing the import', async (onProgress) => {
        const { storedCount, errorMessage } = await dispatch(undoImport(preview.plan, onProgress));
        if (errorMessage !== null) {
          const message = `${errorMessage} Your records still hold ${formatCount(storedCount, 'imported session')}.`;
          return { status: 'undo_failed', preview, message };
        }
        showSuccessToast(describeUndo(storedCount));
        return createPreviewStep(preview.source);
      }),
  };
}
