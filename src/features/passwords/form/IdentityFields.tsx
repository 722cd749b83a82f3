import IdCard from 'lucide-react-native/icons/id-card';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DOCUMENT_TYPES } from '../../../core/entries/entry';
import { Card } from '../../../ui/Card';
import { chooseOption } from '../../../ui/dialogs';
import { Row } from '../../../ui/Row';
import { EntryTextField, useEntryForm } from './EntryTextField';

function DocumentTypeRow() {
  const { t } = useTranslation();
  const { field } = useController({ control: useEntryForm().control, name: 'documentType' });

  async function chooseDocumentType() {
    const documentType = await chooseOption({
      title: t('passwords.fields.documentType'),
      options: DOCUMENT_TYPES.map((value) => ({ value, title: t(`passwords.documentTypes.${value}`) })),
      selectedValue: field.value,
    });
    if (documentType) field.onChange(documentType);
  }

  return (
    <Row
      icon={IdCard}
      title={t('passwords.fields.documentType')}
      value={t(`passwords.documentTypes.${field.value}`)}
      onPress={chooseDocumentType}
    />
  );
}

export function IdentityFields() {
  const { t } = useTranslation();
  return (
    <>
      <EntryTextField
        name="fullName"
        nextName="documentNumber"
        autoCapitalize="words"
        label={t('passwords.fields.fullName')}
      />
      <EntryTextField
        name="documentNumber"
        nextName="issuer"
        kind="secret"
        label={t('passwords.fields.documentNumber')}
      />
      <EntryTextField name="issuer" returnKeyType="done" label={t('passwords.fields.issuer')} />
      <Card dividerInset="icon">
        <DocumentTypeRow />
      </Card>
    </>
  );
}
