import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { useTranslation } from 'react-i18next';

import type { Login } from '../../../core/entries/entry';
import { EntryService } from '../../../core/entries/entryService';
import { getWebUrl } from '../../../core/entries/website';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Row';
import { PasswordVerdictRow } from '../../audit/PasswordVerdict';
import { LinkedCodeRow } from '../../authenticator/LinkedCodeRow';
import { usePorts } from '../../shell/appContext';
import { useErrorReporter } from '../../shell/useAction';
import { useService } from '../../shell/vaultHooks';
import { showSecretHistory } from '../SecretHistorySheet';
import { useCopyFromEntry } from '../useCopyFromEntry';
import { FieldCard, useExtraFields } from './FieldCard';
import { SECRET_MASK } from './FieldRow';

function OpenWebsiteButton({ entryId, webUrl }: { entryId: string; webUrl: string }) {
  const { t } = useTranslation();
  const { system } = usePorts();
  const reportError = useErrorReporter();
  const { recordUse } = useCopyFromEntry(entryId);

  function openWebsite() {
    recordUse('other');
    system.openUrl(webUrl).catch(reportError);
  }

  return (
    <IconButton
      variant="plain"
      icon={ExternalLink}
      label={t('passwords.openWebsite')}
      onPress={openWebsite}
    />
  );
}

function PasswordHistoryRow({ login: { id, passwordHistory } }: { login: Login }) {
  const { t } = useTranslation();
  const entries = useService(EntryService);

  function showHistory() {
    showSecretHistory({
      textKey: 'history',
      items: passwordHistory.map(({ password, replacedAt }) => ({ value: password, timeMs: replacedAt })),
      clearItems: () => entries.clearPasswordHistory(id),
    });
  }

  return (
    <Row
      icon={RotateCcwClock}
      title={t('passwords.history.title')}
      value={String(passwordHistory.length)}
      onPress={showHistory}
    />
  );
}

export function LoginDetails({ login }: { login: Login }) {
  const { t } = useTranslation();
  const { id, username, password, url, otpAccountId, passwordHistory } = login;
  const extraFields = useExtraFields(login);
  const webUrl = getWebUrl(url);
  const websiteField = {
    label: t('passwords.fields.url'),
    value: url.replace(/^https:\/\/(?=.)/, ''),
    copiedValue: url,
    action: webUrl && <OpenWebsiteButton entryId={id} webUrl={webUrl} />,
  };
  return (
    <>
      <FieldCard
        entryId={id}
        fields={[
          { label: t('passwords.fields.username'), value: username },
          { label: t('passwords.fields.password'), value: password, mask: SECRET_MASK, isPassword: true },
        ]}
      >
        {otpAccountId && <LinkedCodeRow accountId={otpAccountId} />}
      </FieldCard>
      <FieldCard entryId={id} fields={[websiteField, ...extraFields]} />
      {(password !== '' || passwordHistory.length > 0) && (
        <Card dividerInset="icon">
          {password !== '' && <PasswordVerdictRow entryId={id} password={password} />}
          {passwordHistory.length > 0 && <PasswordHistoryRow login={login} />}
        </Card>
      )}
    </>
  );
}
