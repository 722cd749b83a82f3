import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import { type ReactNode, useMemo } from 'react';

import { type EntrySummary, entryType } from '../../core/entries/entry';
import { type NoteSummary, noteType } from '../../core/notes/note';
import { type OtpAccountSummary, otpAccountType } from '../../core/otp/otpAccount';
import { type TaskSummary, taskType } from '../../core/tasks/task';
import type { TrashKind } from '../../core/trash/trashService';
import { IconTile } from '../../ui/Tile';
import { getAccountText } from '../authenticator/accountText';
import { BrandTile } from '../brands/BrandTile';
import { EntryTile } from '../passwords/EntryTile';
import { NoteTile } from '../search/NoteTile';
import { useSummaries } from '../shell/vaultHooks';

interface ItemDescription {
  title: string;
  /** Tells apart items with equal titles. Never a note's text. */
  detail?: string;
  tile: ReactNode;
}

export interface TrashItem extends ItemDescription {
  kind: TrashKind;
  id: string;
  deletedAt: number;
}

function describeNote(note: NoteSummary): ItemDescription {
  return { title: note.title, tile: <NoteTile note={note} /> };
}

function describeEntry(entry: EntrySummary): ItemDescription {
  return { title: entry.title, detail: entry.subtitle, tile: <EntryTile entry={entry} /> };
}

function describeAccount(account: OtpAccountSummary): ItemDescription {
  const { title, subtitle } = getAccountText(account);
  return { title, detail: subtitle, tile: <BrandTile title={title} /> };
}

function describeTask({ title }: TaskSummary): ItemDescription {
  return { title, tile: <IconTile icon={CircleCheckBig} color="green" /> };
}

function useItemsOfKind<TSummary extends { id: string; deletedAt: number | null }>(
  kind: TrashKind,
  summaries: readonly TSummary[],
  describeItem: (summary: TSummary) => ItemDescription,
): TrashItem[] {
  return useMemo(
    () =>
      summaries
        .flatMap((summary) => {
          const { id, deletedAt } = summary;
          return deletedAt === null ? [] : { kind, id, deletedAt, ...describeItem(summary) };
        })
        .sort((first, second) => second.deletedAt - first.deletedAt),
    [summaries, kind, describeItem],
  );
}

/** The trashed items of each kind, most recently deleted first. */
export function useTrashItems(): Record<TrashKind, TrashItem[]> {
  return {
    note: useItemsOfKind('note', useSummaries(noteType), describeNote),
    entry: useItemsOfKind('entry', useSummaries(entryType), describeEntry),
    otpAccount: useItemsOfKind('otpAccount', useSummaries(otpAccountType), describeAccount),
    task: useItemsOfKind('task', useSummaries(taskType), describeTask),
  };
}
