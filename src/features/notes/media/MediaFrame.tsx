import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NoteMedia } from '../../../core/notes/note';
import type { MediaPreview } from '../../../core/notes/noteMediaService';
import { Icon } from '../../../ui/Icon';
import { useTheme } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';

const DEFAULT_ASPECT_RATIO = 16 / 9;
const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 4;

export function getAspectRatio(media: NoteMedia | undefined): number {
  if (!media?.width || !media.height) return DEFAULT_ASPECT_RATIO;
  return Math.min(Math.max(media.width / media.height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

/** Returns null while loading and for a damaged file. A recycled row never shows the previous id's picture. */
export function usePreview(
  attachmentId: string,
  readPreview: () => Promise<MediaPreview | null>,
): MediaPreview | null {
  const [loaded, setLoaded] = useState<{ attachmentId: string; preview: MediaPreview | null }>();
  const loadPreview = useEffectEvent(readPreview);
  useEffect(() => {
    let isCurrent = true;
    void loadPreview()
      .catch(() => null)
      .then((preview) => isCurrent && setLoaded({ attachmentId, preview }));
    return () => {
      isCurrent = false;
    };
  }, [attachmentId]);
  return loaded?.attachmentId === attachmentId ? loaded.preview : null;
}

export function MediaFrame({ preview, aspectRatio }: { preview: MediaPreview | null; aspectRatio: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, { aspectRatio, backgroundColor: colors.surfaceMuted }]}>
      {!!preview?.uri && (
        <Image
          testID="media-preview"
          source={{ uri: preview.uri }}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
      {preview?.kind === 'image' && !preview.uri && <Icon icon={ImageIcon} color="textMuted" />}
      {preview?.kind === 'video' && (
        <View style={[styles.playBadge, { backgroundColor: colors.scrim }]}>
          <Icon icon={Play} size={16} tint="white" isFilled />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile, overflow: 'hidden' },
  playBadge: { padding: 10, borderRadius: radius.pill },
});
