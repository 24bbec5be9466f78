import { useState } from 'react';

import { detectColumnMapping, findMissingRole } from '../../../domain/csv/columnRoles';
import type { CsvTable } from '../../../domain/csv/csvTable';
import type { ImportAnswers } from '../../../domain/csv/fileConventions';
import { useTranslate } from '../../../i18n/useTranslate';
import { previewCsvImport, type PreviewRequest } from '../../../services/csvImportService';
import { useBackgroundTask } from '../hooks/useBackgroundTask';
import { ColumnsStep } from './ColumnsStep';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import { QuestionStep } from './QuestionStep';
import { RefusalStep } from './RefusalStep';

interface ReviewStepsProps {
  request: PreviewRequest;
  fileName: string;
  onAnswer: (answer: ImportAnswers) => void;
  onEditColumns: () => void;
}

/** Asks the file's open questions one at a time, then shows the preview. */
function ReviewSteps({ request, fileName, onAnswer, onEditColumns }: ReviewStepsProps) {
  const t = useTranslate();
  const { result, error, progressRatio } = useBackgroundTask(previewCsvImport, request);

  if (error) return <RefusalStep error={error} />;
  if (!result) return <ProgressStep label={t('csv.import.reading')} ratio={progressRatio} />;
  if (result.question) {
    return <QuestionStep question={result.question} {...{ onAnswer, onEditColumns }} />;
  }
  return (
    <PreviewStep
      preview={result.preview}
      fileName={fileName}
      onEditColumns={onEditColumns}
      onFlipSign={
        request.answers.isSignFlipped === undefined
          ? () => onAnswer({ isSignFlipped: true })
          : undefined
      }
    />
  );
}

export function ImportFlow({ table, fileName }: { table: CsvTable; fileName: string }) {
  const [request, setRequest] = useState<PreviewRequest>(() => ({
    table,
    mapping: detectColumnMapping(table.headers, table.rows),
    answers: {},
  }));
  const [isEditingColumns, setIsEditingColumns] = useState(false);
  const isMappingComplete = findMissingRole(request.mapping) === null;

  if (isEditingColumns || !isMappingComplete) {
    return (
      <ColumnsStep
        request={request}
        onSubmit={(newRequest) => {
          setRequest(newRequest);
          setIsEditingColumns(false);
        }}
        onCancel={isMappingComplete ? () => setIsEditingColumns(false) : undefined}
      />
    );
  }
  return (
    <ReviewSteps
      request={request}
      fileName={fileName}
      onAnswer={(answer) => setRequest({ ...request, answers: { ...request.answers, ...answer } })}
      onEditColumns={() => setIsEditingColumns(true)}
    />
  );
}
