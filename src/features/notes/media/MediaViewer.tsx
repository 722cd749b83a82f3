import { StatusBar } from 'expo-status-bar';
import ImageOff from 'lucide-react-native/icons/image-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { NoteMedia } from '../../../core/notes/note';
import { NoteMediaService } from '../../../core/notes/noteMediaService';
import { EmptyState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { ProgressRing } from '../../../ui/ProgressRing';
import { Screen } from '../../../ui/Screen';
import { ThemeContext } from '../../../ui/theme';
import { darkTheme } from '../../../ui/tokens';
import { usePlatformViews } from '../../shell/appContext';
import { NavigationHeader } from '../../shell/headers';
import { useService } from '../../shell/vaultHooks';
import { ZoomableImage } from './ZoomableImage';

type ViewerState =
  { status: 'loading'; fraction: number } | { status: 'ready'; uri: string } | { status: 'failed' };

function MediaContent({ media }: { media: NoteMedia }) {
  const { t } = useTranslation();
  const { VideoPlayer } = usePlatformViews();
  const mediaService = useService(NoteMediaService);
  const [state, setState] = useState<ViewerState>({ status: 'loading', fraction: 0 });

  useEffect(() => {
    const controller = new AbortController();
    const options = {
      signal: controller.signal,
      onProgress: (fraction: number) => setState({ status: 'loading', fraction }),
    };
    const isVideo = media.kind === 'video';
    const pendingUri = isVideo
      ? mediaService.createPlaybackFile(media, options)
      : mediaService.readDataUri(media, media.mimeType, options);
    pendingUri.then(
      (uri) => controller.signal.aborted || setState({ status: 'ready', uri }),
      () => controller.signal.aborted || setState({ status: 'failed' }),
    );
    return () => {
      controller.abort();
      // A rejected decryption has already deleted its partial file.
      if (isVideo)
        pendingUri.then((uri) => mediaService.deletePlaintextFiles([{ uri }])).catch(() => undefined);
    };
  }, [media, mediaService]);

  if (state.status === 'failed') {
    return (
      <EmptyState
        icon={ImageOff}
        color="red"
        title={t('notes.media.unavailable')}
        message={t('notes.media.unavailableMessage')}
      />
    );
  }
  if (state.status === 'loading') {
    return (
      <View accessible role="progressbar" aria-label={t('notes.media.decrypting')} style={styles.progress}>
        <ProgressRing fraction={state.fraction} size={56} />
      </View>
    );
  }
  const Content = media.kind === 'video' ? VideoPlayer : ZoomableImage;
  return <Content uri={state.uri} onError={() => setState({ status: 'failed' })} />;
}

interface MediaViewerProps {
  media: NoteMedia;
  onClose: () => void;
  onRemove: () => void;
}

/** Covers the editor. It is not a route, because the media's key must not be a route parameter. */
export function MediaViewer({ media, onClose, onRemove }: MediaViewerProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  const header = (
    <NavigationHeader kind="close" title={t(`notes.media.${media.kind}`)} onLeave={onClose}>
      <IconButton icon={Trash2} label={t('notes.media.remove')} onPress={onRemove} />
    </NavigationHeader>
  );
  return (
    <ThemeContext value={darkTheme}>
      <View role="dialog" onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        <StatusBar style="light" />
        <Screen header={header} isScrollable={false}>
          <View style={[styles.content, { marginBottom: insets.bottom }]}>
            <MediaContent media={media} />
          </View>
        </Screen>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  progress: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
