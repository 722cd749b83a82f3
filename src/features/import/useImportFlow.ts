import { useEffect, useRef, useState } from 'react';

import type { ColumnAssignment } from '../../core/import/csv/columns';
import { ImportError, type RefusalReason } from '../../core/import/importError';
import type { ImportPlan, StorableItem } from '../../core/import/importPlan';
import { ImportService } from '../../core/import/importService';
import type { FileResult, ParsedFile, RefusedFile } from '../../core/import/parseFile';
import { useCategoryName } from '../passwords/useCategoryName';
import { usePorts } from '../shell/appContext';
import { useAction } from '../shell/useAction';
import { useService } from '../shell/vaultHooks';

export interface Refusal {
  /** Empty when the files are refused together. */
  fileName: string;
  error: ImportError;
}

export interface Preview {
  parsedFiles: ParsedFile[];
  refusals: Refusal[];
  plan: ImportPlan;
}

interface Question {
  refusedFile: RefusedFile;
  /** Of every picked file, including `refusedFile`. */
  results: FileResult[];
}

type ImportStep =
  | { name: 'start' }
  | { name: 'reading' }
  | ({ name: 'question' } & Question)
  | { name: 'refused'; refusals: Refusal[] }
  | { name: 'preview'; preview: Preview }
  | { name: 'importing'; fraction: number }
  | { name: 'done'; itemCount: number; hasUnencryptedFile: boolean; hasLeftOutItems: boolean };

const ANSWERABLE_REASONS: readonly RefusalReason[] = ['passwordRequired', 'columnsRequired'];

/** Drives an import from picking the files to storing their items. Leaving the screen cancels it. */
export function useImportFlow() {
  const service = useService(ImportService);
  const getCategoryName = useCategoryName();
  const { system } = usePorts();
  const [step, setStep] = useState<ImportStep>({ name: 'start' });
  const controllerRef = useRef<AbortController>(null);
  const skippedFilesRef = useRef(new WeakSet<RefusedFile>());
  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Returns to the current step when `operation` fails or is cancelled. */
  async function runOperation(operation: (signal: AbortSignal) => Promise<ImportStep>) {
    controllerRef.current = new AbortController();
    try {
      setStep(await operation(controllerRef.current.signal));
    } catch (error) {
      setStep(error instanceof ImportError ? { name: 'refused', refusals: [{ fileName: '', error }] } : step);
      if (!(error instanceof ImportError)) throw error;
    }
  }

  async function getNextStep(results: FileResult[], signal: AbortSignal): Promise<ImportStep> {
    const refusedFiles = results.filter((result) => 'error' in result);
    const refusedFile = refusedFiles.find(
      (result) => ANSWERABLE_REASONS.includes(result.error.reason) && !skippedFilesRef.current.has(result),
    );
    if (refusedFile) return { name: 'question', refusedFile, results };

    const refusals = refusedFiles.map(({ file, error }) => ({ fileName: file.name, error }));
    const parsedFiles = results.filter((result) => 'items' in result);
    if (parsedFiles.length === 0) return { name: 'refused', refusals };
    setStep({ name: 'reading' });
    const plan = await service.createPlan(
      parsedFiles.flatMap(({ items }) => items),
      signal,
    );
    return { name: 'preview', preview: { parsedFiles, refusals, plan } };
  }

  function answerQuestion(
    { refusedFile, results }: Question,
    parseFile: (signal: AbortSignal) => Promise<FileResult>,
  ) {
    return runOperation(async (signal) => {
      const newResult = await parseFile(signal);
      return getNextStep(
        results.map((result) => (result === refusedFile ? newResult : result)),
        signal,
      );
    });
  }

  const [pickFiles, isPicking] = useAction(async () => {
    const documents = await service.pickDocuments();
    if (documents.length === 0) return;
    setStep({ name: 'reading' });
    await runOperation(async (signal) =>
      getNextStep(await service.parseDocuments(documents, signal), signal),
    );
  });

  const [submitColumns, isSubmittingColumns] = useAction((question: Question, assignment: ColumnAssignment) =>
    answerQuestion(question, (signal) =>
      service.parseWithColumns(question.refusedFile.file, assignment, signal),
    ),
  );

  const [skipFile] = useAction(({ refusedFile, results }: Question) => {
    skippedFilesRef.current.add(refusedFile);
    return runOperation((signal) => getNextStep(results, signal));
  });

  const [importItems] = useAction(
    ({ parsedFiles, refusals, plan }: Preview, items: readonly StorableItem[]) =>
      runOperation(async (signal) => {
        const onProgress = (fraction: number) => setStep({ name: 'importing', fraction });
        onProgress(0);
        await service.commitItems(items, { getCategoryName, signal, onProgress });
        system.playHaptic('success');
        return {
          name: 'done',
          itemCount: items.length,
          hasUnencryptedFile: parsedFiles.some(({ wasEncrypted }) => !wasEncrypted),
          hasLeftOutItems: refusals.length + plan.leftOut.length > 0 || items.length < plan.newItems.length,
        };
      }),
  );

  return {
    step,
    pickFiles,
    isPicking,
    submitColumns,
    isSubmittingColumns,
    skipFile,
    importItems,
    submitPassword: (question: Question, password: string) =>
      answerQuestion(question, (signal) =>
        service.parseWithPassword(question.refusedFile.file, password, signal),
      ),
    cancelOperation: () => controllerRef.current?.abort(),
  };
}
