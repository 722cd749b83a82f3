import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { PageHeading } from '../../ui/PageHeading';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { IconTile } from '../../ui/Tile';
import { useSession } from '../shell/appContext';
import { NavigationHeader } from '../shell/headers';
import { useAction } from '../shell/useAction';
import { requestMasterPassword } from '../unlock/requestAuthentication';

const CONFIRMATION_WORD = 'DELETE';

export function WipeScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const [typedWord, setTypedWord] = useState('');
  const isConfirmed = typedWord.trim() === CONFIRMATION_WORD;

  const [wipeVault, isBusy] = useAction(async () => {
    if (!isConfirmed) return;
    const password = await requestMasterPassword({
      message: t('settings.wipe.confirmMessage'),
      submitLabel: t('settings.wipe.submit'),
      isDestructive: true,
    });
    if (password !== undefined) await session.wipeVault();
  });

  return (
    <Screen
      header={<NavigationHeader kind="close" title={t('settings.wipe.title')} />}
      footer={
        <Button
          variant="destructive"
          label={t('settings.wipe.title')}
          isDisabled={!isConfirmed}
          isBusy={isBusy}
          onPress={wipeVault}
        />
      }
    >
      <PageHeading
        emblem={<IconTile icon={OctagonX} color="red" size={72} />}
        title={t('settings.wipe.heading')}
        message={t('settings.wipe.message')}
      />
      <Card>
        <Row
          icon={Archive}
          title={t('settings.wipe.backUp')}
          description={t('settings.wipe.backUpDescription')}
          onPress={() => router.push('/backup/export')}
        />
      </Card>
      <TextField
        kind="verbatim"
        label={t('settings.wipe.typeWord', { word: CONFIRMATION_WORD })}
        autoCapitalize="characters"
        returnKeyType="done"
        value={typedWord}
        onChangeText={setTypedWord}
        onSubmitEditing={() => wipeVault()}
      />
    </Screen>
  );
}
