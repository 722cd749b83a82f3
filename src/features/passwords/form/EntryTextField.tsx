import { type FieldPathByValue, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { EntryFormIssue, EntryFormValues } from '../../../core/entries/entryForm';
import { FormTextField } from '../../../ui/FormTextField';
import type { TextFieldProps } from '../../../ui/TextField';

type TextFieldName = FieldPathByValue<EntryFormValues, string>;

interface EntryTextFieldProps extends Omit<TextFieldProps, 'ref'> {
  name: TextFieldName;
  /** The field that the Next key focuses. */
  nextName?: TextFieldName;
}

export function useEntryForm() {
  return useFormContext<EntryFormValues>();
}

export function EntryTextField({ nextName, ...props }: EntryTextFieldProps) {
  const { t } = useTranslation();
  const { control, setFocus } = useEntryForm();
  return (
    <FormTextField
      {...props}
      control={control}
      errorText={(issue) => t(`passwords.errors.${issue as EntryFormIssue}`)}
      onNext={nextName && (() => setFocus(nextName))}
    />
  );
}
