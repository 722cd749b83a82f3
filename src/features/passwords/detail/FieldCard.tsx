import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Entry } from '../../../core/entries/entry';
import { Card } from '../../../ui/Card';
import { useCopyFromEntry } from '../useCopyFromEntry';
import { FieldRow, type FieldRowProps, SECRET_MASK } from './FieldRow';

interface Field extends Omit<FieldRowProps, 'onCopy'> {
  /** What is copied, when it differs from the displayed `value`. */
  copiedValue?: string;
  isPassword?: boolean;
}

interface FieldCardProps {
  entryId: string;
  fields: readonly Field[];
  /** A further row. */
  children?: ReactNode;
}

/** Shows the fields that have a value, and nothing when there is none. */
export function FieldCard({ entryId, fields, children }: FieldCardProps) {
  const { copyValue } = useCopyFromEntry(entryId);
  const filledFields = fields.filter(({ value }) => value !== '');
  if (filledFields.length === 0 && !children) return null;
  return (
    <Card dividerInset="text">
      {filledFields.map(({ copiedValue, isPassword, ...field }, index) => (
        <FieldRow
          // A row whose label changes starts masked again.
          key={`${index}/${field.label}`}
          {...field}
          onCopy={() => copyValue(field.label, copiedValue ?? field.value, { isPassword })}
        />
      ))}
      {children}
    </Card>
  );
}

/** The custom fields and notes that every type of entry has. */
export function useExtraFields({ customFields, notes }: Entry): Field[] {
  const { t } = useTranslation();
  return [
    ...customFields.map(({ name, value, isHidden }) => ({
      label: name || t('passwords.customFields.value'),
      value,
      mask: isHidden ? SECRET_MASK : undefined,
    })),
    { label: t('passwords.fields.notes'), value: notes },
  ];
}
