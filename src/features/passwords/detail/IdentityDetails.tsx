import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import type { Identity } from '../../../core/entries/entry';
import { useFormatters } from '../../shell/useFormatters';
import { FieldCard, useExtraFields } from './FieldCard';
import { SECRET_MASK } from './FieldRow';

export function IdentityDetails({ identity }: { identity: Identity }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const extraFields = useExtraFields(identity);
  const { id, fullName, documentNumber, issuer, expiryDate } = identity;
  return (
    <>
      <FieldCard
        entryId={id}
        fields={[
          { label: t('passwords.fields.fullName'), value: fullName },
          { label: t('passwords.fields.documentNumber'), value: documentNumber, mask: SECRET_MASK },
          { label: t('passwords.fields.issuer'), value: issuer },
          {
            label: t('passwords.fields.expiry'),
            value: expiryDate ? formatDate(parseISO(expiryDate).getTime()) : '',
          },
        ]}
      />
      <FieldCard entryId={id} fields={extraFields} />
    </>
  );
}
