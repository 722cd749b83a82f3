import { ColumnsRequiredError } from '../../core/import/csv/columns';
import { ColumnsStep } from './ColumnsStep';
import { PasswordStep } from './PasswordStep';
import { PreviewStep } from './PreviewStep';
import { DoneStep, ImportingStep, ReadingStep, RefusedStep } from './StatusSteps';
import { StartStep } from './StartStep';
import { useImportFlow } from './useImportFlow';

export function ImportScreen() {
  const flow = useImportFlow();
  const { step } = flow;

  switch (step.name) {
    case 'start':
      return <StartStep onPickFiles={flow.pickFiles} isPicking={flow.isPicking} />;
    case 'reading':
      return <ReadingStep onCancel={flow.cancelOperation} />;
    case 'question': {
      const { refusedFile, results } = step;
      const key = results.indexOf(refusedFile);
      const onSkip = results.length > 1 ? () => flow.skipFile(step) : undefined;
      return refusedFile.error instanceof ColumnsRequiredError ? (
        <ColumnsStep
          key={key}
          fileName={refusedFile.file.name}
          sampleRows={refusedFile.error.sampleRows}
          isBusy={flow.isSubmittingColumns}
          onSubmit={(assignment) => flow.submitColumns(step, assignment)}
          onSkip={onSkip}
        />
      ) : (
        <PasswordStep
          key={key}
          refusedFile={refusedFile}
          onSubmit={(password) => flow.submitPassword(step, password)}
          onSkip={onSkip}
        />
      );
    }
    case 'refused':
      return <RefusedStep refusals={step.refusals} onPickFiles={flow.pickFiles} />;
    case 'preview':
      return (
        <PreviewStep
          preview={step.preview}
          onImport={(items) => flow.importItems(step.preview, items)}
          onPickFiles={flow.pickFiles}
        />
      );
    case 'importing':
      return <ImportingStep fraction={step.fraction} onCancel={flow.cancelOperation} />;
    case 'done':
      return <DoneStep {...step} />;
  }
}
