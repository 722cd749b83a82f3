import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { SheetContent } from '../../ui/SheetContent';
import { presentSheet } from '../../ui/sheetStore';

interface NamePromptOptions {
  title: string;
  initialName?: string;
  maxLength: number;
}

function NameSheet({
  title,
  initialName = '',
  maxLength,
  onSubmit,
}: NamePromptOptions & { onSubmit: (name: string) => void }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { name: initialName },
    resolver: zodResolver(z.object({ name: z.string().trim().min(1).max(maxLength) })),
  });
  const submitName = () => void handleSubmit(({ name }) => onSubmit(name))();
  return (
    <SheetContent title={title} footer={<Button label={t('common.save')} onPress={submitName} />}>
      <FormTextField
        control={control}
        name="name"
        label={t('settings.organize.name')}
        errorText={t('settings.organize.nameInvalid', { maxLength })}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submitName}
      />
    </SheetContent>
  );
}

/** Resolves to a trimmed name of 1 to `maxLength` characters, or to undefined when the sheet is dismissed. */
export function promptForName(options: NamePromptOptions): Promise<string | undefined> {
  return presentSheet<string>((close) => <NameSheet {...options} onSubmit={close} />);
}
