import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ASSIGNABLE_FIELDS,
  assignField,
  type ColumnAssignment,
  hasNameColumn,
  suggestAssignment,
} from '../../core/import/csv/columns';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { chooseOption } from '../../ui/dialogs';
import { Row, SwitchRow } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { ImportHeader } from './ImportHeader';

const MAX_SAMPLE_LENGTH = 40;
const MASKED_SAMPLE = '••••••••';

interface ColumnsStepProps {
  fileName: string;
  sampleRows: readonly string[][];
  isBusy: boolean;
  onSubmit: (assignment: ColumnAssignment) => void;
  /** Absent when this is the only file. */
  onSkip?: () => void;
}

export function ColumnsStep({ fileName, sampleRows, isBusy, onSubmit, onSkip }: ColumnsStepProps) {
  const { t } = useTranslation();
  const [headerRow = []] = sampleRows;
  const [assignment, setAssignment] = useState(() => suggestAssignment(headerRow));
  const recordRows = sampleRows.slice(assignment.hasHeaderRow ? 1 : 0);
  const isComplete = hasNameColumn(assignment);

  function getColumnName(index: number): string {
    const header = assignment.hasHeaderRow && headerRow[index]?.trim().slice(0, MAX_SAMPLE_LENGTH);
    return header || t('transfer.columns.column', { number: index + 1 });
  }

  function getSample(index: number): string | undefined {
    const sample = recordRows.find((cells) => cells[index])?.[index];
    const isSecret = assignment.fields[index] === 'password' || assignment.fields[index] === 'otp';
    return sample && isSecret ? MASKED_SAMPLE : sample?.slice(0, MAX_SAMPLE_LENGTH);
  }

  async function chooseField(index: number) {
    const field = await chooseOption({
      title: getColumnName(index),
      selectedValue: assignment.fields[index],
      options: [...ASSIGNABLE_FIELDS, null].map((value) => ({
        value,
        title: t(`transfer.fields.${value ?? 'custom'}`),
      })),
    });
    if (field !== undefined) setAssignment((current) => assignField(current, index, field));
  }

  return (
    <Screen
      header={<ImportHeader />}
      footer={
        <>
          {!isComplete && (
            <Text variant="secondary" color="textMuted" isCentered>
              {t('transfer.columns.nameRequired')}
            </Text>
          )}
          <Button
            label={t('common.continue')}
            isBusy={isBusy}
            isDisabled={!isComplete}
            onPress={() => onSubmit(assignment)}
          />
          {onSkip && <Button variant="plain" label={t('transfer.skipFile')} onPress={onSkip} />}
        </>
      }
    >
      <Banner
        color="blue"
        icon={FileSpreadsheet}
        title={t('transfer.columns.title')}
        message={t('transfer.columns.message', { fileName })}
      />
      <Card>
        <SwitchRow
          title={t('transfer.columns.hasHeaderRow')}
          isOn={assignment.hasHeaderRow}
          onChange={(hasHeaderRow) => setAssignment({ ...assignment, hasHeaderRow })}
        />
      </Card>
      <Card dividerInset="text">
        {assignment.fields.map((field, index) => (
          <Row
            key={index}
            title={getColumnName(index)}
            description={getSample(index)}
            value={t(`transfer.fields.${field ?? 'custom'}`)}
            onPress={() => void chooseField(index)}
          />
        ))}
      </Card>
    </Screen>
  );
}
