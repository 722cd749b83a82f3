import { t } from 'i18next';

import { MAX_TASK_TITLE_LENGTH } from '../../core/tasks/task';

export function getTitleErrorText(issueMessage: string): string {
  return issueMessage === 'tooLong'
    ? t('tasks.titleTooLong', { maxLength: MAX_TASK_TITLE_LENGTH })
    : t('tasks.titleRequired');
}
