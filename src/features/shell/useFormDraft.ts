import { useLocalSearchParams, useNavigation, usePathname } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { t } from 'i18next';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { DraftService } from '../../core/storage/drafts';
import { confirmAction } from '../../ui/dialogs';
import { showToast } from '../../ui/toast';
import { goBack } from './navigation';
import { useFlushHandler, useService } from './vaultHooks';

const DRAFT_INTERVAL_MS = 5000;

/** The route of the current screen as it was at mount. */
function useInitialHref(): string {
  const pathname = usePathname();
  const query = new URLSearchParams(useLocalSearchParams<Record<string, string>>()).toString();
  const [href] = useState(query ? `${pathname}?${query}` : pathname);
  return href;
}

/** Deletes the draft of the current route once its record is gone, since no form can restore it. */
export function useOrphanDraftCleanup(isRecordMissing: boolean): void {
  const drafts = useService(DraftService);
  const href = useInitialHref();
  useEffect(() => {
    if (isRecordMissing) drafts.deleteDraft(href).catch(() => undefined);
  }, [drafts, href, isRecordMissing]);
}

/**
 * Keeps a changed form as an encrypted draft across a lock or a restart, and asks before Back discards it.
 * Form values must be JSON. After saving, call `closeForm`, which deletes the draft and leaves the screen.
 */
export function useFormDraft<TValues extends FieldValues, TOutput>(
  form: UseFormReturn<TValues, unknown, TOutput>,
) {
  const drafts = useService(DraftService);
  const navigation = useNavigation();
  const href = useInitialHref();
  const { isDirty } = useFormState({ control: form.control });
  const isClosedRef = useRef(false);
  const isRestoredRef = useRef(false);

  // Draft writes are best effort: the values stay in the form, and saving the form reports its own failure.
  async function saveDraft() {
    if (isClosedRef.current || !isRestoredRef.current) return;
    await (isDirty ? drafts.saveDraft(href, form.getValues()) : drafts.deleteDraft(href)).catch(
      () => undefined,
    );
  }

  async function deleteDraft() {
    isClosedRef.current = true;
    await drafts.deleteDraft(href).catch(() => undefined);
  }

  const restoreDraft = useEffectEvent(async () => {
    const values = await drafts.findDraft(href).catch(() => null);
    if (values) {
      form.reset({ ...form.getValues(), ...values }, { keepDefaultValues: true });
      showToast(t('common.draftRestored'), { tone: 'info' });
    }
    isRestoredRef.current = true;
  });
  const handleInterval = useEffectEvent(saveDraft);

  useEffect(() => {
    void restoreDraft();
    const timer = setInterval(() => void handleInterval(), DRAFT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  useFlushHandler(saveDraft);

  // A form that was edited back to its initial values leaves without a question, and may still have a draft.
  const handleRemoval = useEffectEvent(() => {
    if (!isDirty) void deleteDraft();
  });
  useEffect(() => navigation.addListener('beforeRemove', () => handleRemoval()), [navigation]);

  usePreventRemove(isDirty, async ({ data }) => {
    if (!isClosedRef.current) {
      const isConfirmed = await confirmAction({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteDraft();
    }
    navigation.dispatch(data.action);
  });

  return {
    async closeForm(leaveScreen: () => void = goBack) {
      await deleteDraft();
      leaveScreen();
    },
  };
}
