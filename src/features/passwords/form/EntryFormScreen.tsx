import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ENTRY_TYPES } from '../../../core/entries/entry';
import {
  createBlankFormValues,
  createEntryFormSchema,
  type EntryFormValues,
  getChangedValues,
  getFormValues,
} from '../../../core/entries/entryForm';
import { EntryService } from '../../../core/entries/entryService';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Screen } from '../../../ui/Screen';
import { NavigationHeader } from '../../shell/headers';
import { UnavailableScreen } from '../../shell/UnavailableScreen';
import { useAction } from '../../shell/useAction';
import { useFormDraft } from '../../shell/useFormDraft';
import { useService } from '../../shell/vaultHooks';
import { useActiveEntry } from '../useActiveEntry';
import { CardFields } from './CardFields';
import { CategoryRow } from './CategoryRow';
import { CustomFields } from './CustomFields';
import { EntryTextField } from './EntryTextField';
import { IdentityFields } from './IdentityFields';
import { LinkedAccountField, LoginFields } from './LoginFields';

const FIRST_FIELD_NAMES = { login: 'username', card: 'number', identity: 'fullName' } as const;

interface EntryFormProps {
  /** Null for a new entry. */
  entryId: string | null;
  /** Read at mount only. */
  defaultValues: EntryFormValues;
}

function EntryForm({ entryId, defaultValues }: EntryFormProps) {
  const { t } = useTranslation();
  const entries = useService(EntryService);
  const [initialValues] = useState(defaultValues);
  const [resolver] = useState(() => zodResolver(createEntryFormSchema(entryId ? initialValues : null)));
  const form = useForm({ defaultValues: initialValues, resolver });
  const { closeForm } = useFormDraft(form);
  const { type } = initialValues;

  async function saveValues(values: EntryFormValues) {
    if (entryId) {
      await entries.updateEntry(entryId, getChangedValues(values, initialValues));
      await closeForm();
    } else {
      const newId = await entries.createEntry(values);
      await closeForm(() => router.replace(`/entries/${newId}`));
    }
  }
  const [submitForm, isSaving] = useAction(() => form.handleSubmit(saveValues)());

  return (
    <FormProvider {...form}>
      <Screen
        header={
          <NavigationHeader
            kind="close"
            title={t(`passwords.${entryId ? 'editTitles' : 'newTitles'}.${type}`)}
          />
        }
        footer={<Button label={t('common.save')} isBusy={isSaving} onPress={submitForm} />}
      >
        <EntryTextField
          name="title"
          nextName={FIRST_FIELD_NAMES[type]}
          autoFocus={!entryId}
          label={t('passwords.fields.title')}
        />
        {type === 'login' && <LoginFields entryId={entryId} />}
        {type === 'card' && <CardFields />}
        {type === 'identity' && <IdentityFields />}
        <Card dividerInset="icon">
          <CategoryRow />
          {type === 'login' && <LinkedAccountField />}
        </Card>
        <EntryTextField name="notes" multiline label={t('passwords.fields.notes')} />
        <CustomFields />
      </Screen>
    </FormProvider>
  );
}

function StoredEntryForm({ id }: { id: string }) {
  const state = useActiveEntry(id);
  if (state.status !== 'ready') return <UnavailableScreen status={state.status} />;
  return <EntryForm entryId={id} defaultValues={getFormValues(state.record)} />;
}

export function EntryFormScreen() {
  const { id, type } = useLocalSearchParams<{ id?: string; type?: string }>();
  if (id) return <StoredEntryForm key={id} id={id} />;
  const newType = ENTRY_TYPES.find((candidate) => candidate === type);
  if (!newType) return <UnavailableScreen status="missing" />;
  return <EntryForm key={newType} entryId={null} defaultValues={createBlankFormValues(newType)} />;
}
