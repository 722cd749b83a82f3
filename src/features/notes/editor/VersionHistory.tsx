import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteMediaService } from '../../../core/notes/noteMediaService';
import { MAX_VERSION_COUNT, type NoteRevision, NoteService } from '../../../core/notes/noteService';
import type { NoteSession } from '../../../core/notes/noteSession';
import { truncateDocument } from '../../../core/notes/richText';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/Row';
import { SheetContent } from '../../../ui/SheetContent';
import { presentSheet } from '../../../ui/sheetStore';
import { Text } from '../../../ui/Text';
import { showToast } from '../../../ui/toast';
import { useAction } from '../../shell/useAction';
import { useFormatters } from '../../shell/useFormatters';
import { useService } from '../../shell/vaultHooks';
import { getAspectRatio, MediaFrame, usePreview } from '../media/MediaFrame';
import { DocumentView } from './DocumentView';

const PREVIEW_PAGE_LENGTH = 10_000;

function VersionMedia({ revision, attachmentId }: { revision: NoteRevision; attachmentId: string }) {
  const mediaService = useService(NoteMediaService);
  const media = revision.content.media.find((candidate) => candidate.attachmentId === attachmentId);
  const preview = usePreview(attachmentId, async () => (media ? mediaService.readPreview(media) : null));
  return <MediaFrame preview={preview} aspectRatio={getAspectRatio(media)} />;
}

function VersionPreview({ revision }: { revision: NoteRevision }) {
  const { t } = useTranslation();
  const [maxLength, setMaxLength] = useState(PREVIEW_PAGE_LENGTH);
  const { document, isTruncated } = useMemo(
    () => truncateDocument(revision.content.document, maxLength),
    [revision, maxLength],
  );
  return (
    <Card isPadded>
      <Text variant="title">{revision.title || t('common.untitled')}</Text>
      <DocumentView
        node={document}
        renderMedia={(id) => <VersionMedia revision={revision} attachmentId={id} />}
      />
      {isTruncated && (
        <Button
          variant="plain"
          label={t('notes.versions.showMore')}
          onPress={() => setMaxLength(maxLength + PREVIEW_PAGE_LENGTH)}
        />
      )}
    </Card>
  );
}

function VersionHistory({
  session,
  onRestore,
}: {
  session: NoteSession;
  onRestore: (revision: NoteRevision) => void;
}) {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const versions = useService(NoteService).getVersions(session.noteId);
  const [selected, setSelected] = useState<{ createdAt: number; revision: NoteRevision } | null>(null);

  const [selectVersion] = useAction(async ({ id, createdAt }: (typeof versions)[number]) => {
    const revision = await session.readVersion(id);
    if (revision) setSelected({ createdAt, revision });
    else showToast(t('common.damagedTitle'), { tone: 'error' });
  });

  if (selected) {
    return (
      <SheetContent
        key="preview"
        title={formatRelativeDateTime(selected.createdAt)}
        footer={
          <>
            <Button label={t('notes.versions.restore')} onPress={() => onRestore(selected.revision)} />
            <Button variant="neutral" label={t('common.back')} onPress={() => setSelected(null)} />
          </>
        }
      >
        <VersionPreview revision={selected.revision} />
      </SheetContent>
    );
  }
  return (
    <SheetContent
      title={t('notes.versions.title')}
      message={
        versions.length > 0
          ? t('notes.versions.message', { limit: MAX_VERSION_COUNT })
          : t('notes.versions.empty')
      }
    >
      <Card dividerInset="text">
        {versions.map((version) => (
          <Row
            key={version.id}
            title={formatRelativeDateTime(version.createdAt)}
            onPress={() => selectVersion(version)}
          />
        ))}
      </Card>
    </SheetContent>
  );
}

/** Resolves to the version to restore, or to undefined when the sheet is dismissed. */
export function chooseVersion(session: NoteSession): Promise<NoteRevision | undefined> {
  return presentSheet<NoteRevision>((close) => <VersionHistory session={session} onRestore={close} />);
}
