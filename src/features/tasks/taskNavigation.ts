import { router } from 'expo-router';

import { dismissAllSheets } from '../../ui/sheetStore';

/** Opens the task `id`, or an empty form. A sheet would cover the form, so sheets close first. */
export function openTaskForm(params: { id: string } | { noteId?: string } = {}): void {
  dismissAllSheets();
  router.push({ pathname: '/tasks/edit', params });
}
