import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import IdCard from 'lucide-react-native/icons/id-card';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DOCUMENT_TYPES } from '../../../core/entries/entry';
import { Card, Divider } from '../../../ui/Card';
import { chooseOption } from '../../../ui/dialogs';
import { Row } from '../../../ui/Row';
import { usePorts } from '../../shell/appContext';
import { useFormatters } from '../../shell/useFormatters';
import { pickDateTime } from '../../tasks/pickDateTime';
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

function ExpiryDateRows() {
  const { t } = useTranslation();
  const { clock } = usePorts();
  const { formatDate } = useFormatters();
  const { field } = useController({ control: useEntryForm().control, name: 'expiryDate' });
  const expiryTimeMs = field.value === null ? null : parseISO(field.value).getTime();
  const title = t('passwords.fields.expiry');

  async function chooseDate() {
    const timeMs = await pickDateTime({
      title,
      mode: 'date',
      initialTimeMs: expiryTimeMs ?? clock.getCurrentTimeMs(),
    });
    if (timeMs !== undefined) field.onChange(formatISO(timeMs, { representation: 'date' }));
  }

  return (
    <>
      <Row
        icon={Calendar}
        title={title}
        value={expiryTimeMs === null ? t('common.none') : formatDate(expiryTimeMs)}
        onPress={chooseDate}
      />
      {expiryTimeMs !== null && (
        <>
          <Divider inset="icon" />
          <Row
            icon={CalendarOff}
            title={t('passwords.form.removeExpiry')}
            hasChevron={false}
            onPress={() => field.onChange(null)}
          />
        </>
      )}
    </>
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
        <ExpiryDateRows />
      </Card>
    </>
  );
}
