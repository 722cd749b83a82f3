import { memo, type RefObject, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { NoteMediaService } from '../../../core/notes/noteMediaService';
import type { NoteSession } from '../../../core/notes/noteSession';
import { type RichTextNode, truncateDocument } from '../../../core/notes/richText';
import { useIsRightToLeft, useTheme } from '../../../ui/theme';
import { showToast } from '../../../ui/toast';
import { usePlatformViews } from '../../shell/appContext';
import { useService } from '../../shell/vaultHooks';
import { getAspectRatio, MediaFrame } from '../media/MediaFrame';
import { applyBlockPatch, type BlockPatch } from './blockPatch';
import { DOCUMENT_METRICS } from './documentMetrics';
import { DocumentView } from './DocumentView';
import type { EditorHandle, EditorStatus } from './editorProps';

/** More than one screen of text. */
const FIRST_SCREEN_LENGTH = 2000;
const MAX_FONT_SCALE = 2;

interface EditorBodyProps {
  session: NoteSession;
  editorRef: RefObject<EditorHandle | null>;
  onStatusChange: (status: EditorStatus) => void;
  onOpenMedia: (attachmentId: string) => void;
}

/** Shows the text natively while the page starts, which also hides the WebView's blank first frames. */
function FirstScreen({ session: { draft } }: { session: NoteSession }) {
  const { colors } = useTheme();
  const [{ document }] = useState(() => truncateDocument(draft.getDocument(), FIRST_SCREEN_LENGTH));
  return (
    <View aria-hidden style={[styles.firstScreen, { backgroundColor: colors.background }]}>
      <DocumentView
        node={document}
        renderMedia={(id) => <MediaFrame preview={null} aspectRatio={getAspectRatio(draft.getMedia(id))} />}
      />
    </View>
  );
}

function EditorPage({
  session,
  editorRef,
  onStatusChange,
  onOpenMedia,
  onCrash,
}: EditorBodyProps & { onCrash: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { RichTextEditor } = usePlatformViews();
  const mediaService = useService(NoteMediaService);
  const { fontScale } = useWindowDimensions();
  const isRightToLeft = useIsRightToLeft();
  const [isReady, setIsReady] = useState(false);
  const pageBlocksRef = useRef<RichTextNode[]>([]);
  // The bridge binds a ref to the first WebView that it is given to, so every page needs its own.
  const pageRef = useRef<EditorHandle>(null);
  useImperativeHandle(
    editorRef,
    () => ({ runCommand: (command) => pageRef.current?.runCommand?.(command) }),
    [],
  );

  function applyEdit(patchJson: string) {
    pageBlocksRef.current = applyBlockPatch(
      pageBlocksRef.current,
      JSON.parse(patchJson) as BlockPatch<RichTextNode>,
    );
    session.setDocument({ type: 'doc', content: pageBlocksRef.current });
  }

  async function loadPreview(attachmentId: string) {
    const media = session.draft.getMedia(attachmentId);
    return media ? mediaService.readPreview(media).catch(() => null) : null;
  }

  return (
    <View style={styles.body}>
      <RichTextEditor
        ref={pageRef}
        dom={{
          style: { backgroundColor: colors.background },
          // The page scrolls by itself, and the screen handles the keyboard and safe areas.
          scrollEnabled: false,
          automaticallyAdjustContentInsets: false,
          contentInsetAdjustmentBehavior: 'never',
          hideKeyboardAccessoryView: true,
          onRenderProcessGone: onCrash,
          onContentProcessDidTerminate: onCrash,
        }}
        colors={colors}
        // Android's WebView applies the system font size by itself.
        fontScale={Platform.OS === 'android' ? 1 : Math.min(fontScale, MAX_FONT_SCALE)}
        isRightToLeft={isRightToLeft}
        labels={{
          body: t('notes.editor.body'),
          placeholder: t('notes.editor.placeholder'),
          image: t('notes.media.image'),
          video: t('notes.media.video'),
          unavailableMedia: t('notes.media.unavailable'),
        }}
        loadDocument={async () => JSON.stringify(session.draft.getDocument())}
        loadPreview={loadPreview}
        onChange={applyEdit}
        onStatusChange={(status) => {
          setIsReady(true);
          onStatusChange(status);
        }}
        onOpenMedia={onOpenMedia}
        onLimitExceeded={() => showToast(t('notes.editor.limitExceeded'), { tone: 'error' })}
      />
      {!isReady && <FirstScreen session={session} />}
    </View>
  );
}

/** Android forbids reusing a WebView whose process ended, so a new one loads the text that the session holds. */
export const EditorBody = memo(function EditorBody(props: EditorBodyProps) {
  const [crashCount, setCrashCount] = useState(0);
  return <EditorPage key={crashCount} {...props} onCrash={() => setCrashCount((count) => count + 1)} />;
});

const styles = StyleSheet.create({
  body: { flex: 1, overflow: 'hidden' },
  firstScreen: { position: 'absolute', inset: 0, paddingHorizontal: DOCUMENT_METRICS.gutter },
});
