import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import type { NoteMedia } from '../../../core/notes/note';
import type { NoteSession } from '../../../core/notes/noteSession';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/Screen';
import { useIsSheetOpen } from '../../../ui/sheetStore';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { usePorts } from '../../shell/appContext';
import { NavigationHeader } from '../../shell/headers';
import { useAction } from '../../shell/useAction';
import { MediaViewer } from '../media/MediaViewer';
import { useAttachMedia } from '../media/useAttachMedia';
import { EditorBody } from './EditorBody';
import type { EditorCommand, EditorHandle, EditorStatus } from './editorProps';
import { EditorToolbar } from './EditorToolbar';
import { NoteChips } from './NoteChips';
import { SaveIndicator } from './SaveIndicator';
import { TitleField } from './TitleField';
import { useLeaveGuard } from './useLeaveGuard';
import { useNoteMenu } from './useNoteMenu';

const INITIAL_STATUS: EditorStatus = {
  activeFormats: [],
  canUndo: false,
  canRedo: false,
  isFocused: false,
  linkUrl: null,
};

function SaveFailure({ session }: { session: NoteSession }) {
  const { t } = useTranslation();
  const [retrySave] = useAction(() => session.saveEdits());
  useAnnouncement(t('notes.save.failedMessage'));
  return (
    <View style={styles.section}>
      <Banner
        color="red"
        icon={CircleAlert}
        message={t('notes.save.failedMessage')}
        actions={[{ label: t('common.tryAgain'), onPress: retrySave }]}
      />
    </View>
  );
}

/** Shows the address before it is opened, since a link's text can differ from it. */
function LinkChip({ url }: { url: string }) {
  const { system } = usePorts();
  const [openLink] = useAction(() => system.openUrl(url));
  return (
    <View style={styles.link}>
      <Chip icon={ExternalLink} label={url} onPress={openLink} />
    </View>
  );
}

export function NoteEditor({ session }: { session: NoteSession }) {
  const { t } = useTranslation();
  const editorRef = useRef<EditorHandle>(null);
  const [status, setStatus] = useState(INITIAL_STATUS);
  const [viewedMedia, setViewedMedia] = useState<NoteMedia>();
  const saveStatus = useStore(session.state, (state) => state.saveStatus);
  const restoreCount = useStore(session.state, (state) => state.restoreCount);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isCovered = useIsSheetOpen() || viewedMedia !== undefined;
  const { showNoteMenu, showLockMenu } = useNoteMenu(session);
  useLeaveGuard(session);

  const runCommand = useCallback((command: EditorCommand) => editorRef.current?.runCommand?.(command), []);
  const openMedia = useCallback(
    (attachmentId: string) => {
      Keyboard.dismiss();
      setViewedMedia(session.draft.getMedia(attachmentId));
    },
    [session],
  );
  const attachMedia = useAttachMedia(session, (attachmentId) =>
    runCommand({ name: 'insertMedia', attachmentId }),
  );

  useEffect(() => {
    // `Keyboard.dismiss` reaches only native fields.
    if (isCovered) runCommand({ name: 'blur' });
  }, [isCovered, runCommand]);

  // The heading gives its space to the text while the keyboard is open.
  const isTyping = isKeyboardVisible && status.isFocused;
  const header = (
    <NavigationHeader>
      <SaveIndicator saveStatus={saveStatus} />
      <IconButton
        icon={Undo2}
        isDirectional
        label={t('common.undo')}
        isDisabled={!status.canUndo}
        onPress={() => runCommand({ name: 'undo' })}
      />
      <IconButton
        icon={Redo2}
        isDirectional
        label={t('notes.editor.redo')}
        isDisabled={!status.canRedo}
        onPress={() => runCommand({ name: 'redo' })}
      />
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={showNoteMenu} />
    </NavigationHeader>
  );

  return (
    <>
      {/* Without `collapsable`, toggling `aria-hidden` would flatten this view and reparent the WebView. */}
      <View collapsable={false} aria-hidden={viewedMedia !== undefined} style={styles.fill}>
        <Screen header={header} isScrollable={false}>
          {isTyping ? (
            <View style={styles.compactHeading}>
              <Text variant="headline" numberOfLines={1} style={styles.fill}>
                {session.draft.title}
              </Text>
              <Button
                isCompact
                variant="plain"
                label={t('common.done')}
                onPress={() => runCommand({ name: 'blur' })}
              />
            </View>
          ) : (
            <View style={styles.section}>
              <TitleField
                key={restoreCount}
                session={session}
                onSubmit={() => runCommand({ name: 'focus' })}
              />
              <NoteChips session={session} onPressLock={showLockMenu} />
            </View>
          )}
          {saveStatus === 'failed' && <SaveFailure session={session} />}
          <EditorBody
            key={restoreCount}
            session={session}
            editorRef={editorRef}
            onStatusChange={setStatus}
            onOpenMedia={openMedia}
          />
          {status.linkUrl !== null && <LinkChip url={status.linkUrl} />}
          <EditorToolbar
            activeFormats={status.activeFormats}
            onToggleFormat={(format) => runCommand({ name: 'toggleFormat', format })}
            onAttachMedia={attachMedia}
          />
        </Screen>
      </View>
      {viewedMedia && (
        <MediaViewer
          media={viewedMedia}
          onClose={() => setViewedMedia(undefined)}
          onRemove={() => {
            runCommand({ name: 'removeMedia', attachmentId: viewedMedia.attachmentId });
            setViewedMedia(undefined);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  section: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  compactHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.md,
    paddingStart: spacing.lg + spacing.xs,
  },
  link: { alignItems: 'center' },
});
