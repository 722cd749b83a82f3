import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_NOTE_PASSWORD_LENGTH } from '../../../core/notes/noteLockService';
import { Button } from '../../../ui/Button';
import { FieldMessage } from '../../../ui/FieldMessage';
import { SheetContent } from '../../../ui/SheetContent';
import { useAction } from '../../shell/useAction';
import { Acknowledgement } from '../../unlock/Acknowledgement';
import { NewPasswordFields, useNewPasswordForm } from '../../unlock/NewPasswordFields';

export function NotePasswordSheet({ onSubmit }: { onSubmit: (password: string) => Promise<void> }) {
  const { t } = useTranslation();
  const newPassword = useNewPasswordForm(MIN_NOTE_PASSWORD_LENGTH);
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const [submitPassword, isBusy] = useAction(async () => {
    setWasSubmitted(true);
    const password = await newPassword.validatePassword();
    if (password !== null && isAcknowledged) await onSubmit(password);
  });

  return (
    <SheetContent
      title={t('notes.lock.passwordTitle')}
      footer={<Button label={t('notes.lock.lock')} isBusy={isBusy} onPress={submitPassword} />}
    >
      <NewPasswordFields
        newPassword={newPassword}
        label={t('notes.lock.password')}
        repeatLabel={t('notes.lock.repeatPassword')}
      />
      <Acknowledgement
        text={t('notes.lock.warning')}
        isChecked={isAcknowledged}
        onChange={setIsAcknowledged}
      />
      {wasSubmitted && !isAcknowledged && <FieldMessage message={t('vault.setup.warningRequired')} />}
    </SheetContent>
  );
}
