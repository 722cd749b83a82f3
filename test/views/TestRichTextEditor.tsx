import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable, TextInput, View } from 'react-native';

import { createMediaNode, getMediaIds, getPlainText } from '../../src/core/notes/richText';
import { createBlockPatch } from '../../src/features/notes/editor/blockPatch';

/** A plain text field behind the editor's props. Media follows the text. */
export function TestRichTextEditor({
  ref,
  dom,
  labels,
  loadDocument,
  onChange,
  onStatusChange,
  onOpenMedia,
}) {
  const [content, setContent] = useState(null);

  function editContent(changes) {
    const { text, mediaIds } = { ...content, ...changes };
    setContent({ text, mediaIds });
    const paragraph = { type: 'paragraph', content: text ? [{ type: 'text', text }] : [] };
    onChange(JSON.stringify(createBlockPatch([], [paragraph, ...mediaIds.map(createMediaNode)])));
  }

  const loadContent = useEffectEvent(async () => {
    const document = JSON.parse(await loadDocument());
    setContent({ text: getPlainText(document).trim(), mediaIds: getMediaIds(document) });
    onStatusChange({ activeFormats: [], canUndo: false, canRedo: false, isFocused: false, linkUrl: null });
  });
  useEffect(() => void setTimeout(() => loadContent()), []);

  useImperativeHandle(ref, () => ({
    runCommand({ name, attachmentId }) {
      if (name === 'insertMedia') editContent({ mediaIds: [...content.mediaIds, attachmentId] });
      if (name === 'removeMedia')
        editContent({ mediaIds: content.mediaIds.filter((id) => id !== attachmentId) });
    },
  }));

  return (
    content && (
      <View {...dom}>
        <TextInput
          aria-label={labels.body}
          value={content.text}
          onChangeText={(text) => editContent({ text })}
        />
        {content.mediaIds.map((id) => (
          <Pressable key={id} role="button" aria-label="Attachment" onPress={() => onOpenMedia(id)} />
        ))}
      </View>
    )
  );
}
