import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextStyle, View } from 'react-native';

import type { RichTextNode } from '../../../core/notes/richText';
import { Divider } from '../../../ui/Card';
import { CheckIndicator } from '../../../ui/SelectionIndicators';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { fontFamilies, spacing } from '../../../ui/tokens';
import { DOCUMENT_METRICS } from './documentMetrics';

const { headings, blockGap, listIndent, checkboxGap } = DOCUMENT_METRICS;

const MARK_STYLES: Record<NonNullable<RichTextNode['marks']>[number]['type'], TextStyle> = {
  bold: { fontFamily: fontFamilies.bold },
  italic: { fontStyle: 'italic' },
  underline: { textDecorationLine: 'underline' },
  strike: { textDecorationLine: 'line-through' },
  code: { fontFamily: fontFamilies.monospace },
  hidden: { fontFamily: fontFamilies.monospace },
  link: { textDecorationLine: 'underline' },
};

interface DocumentViewProps {
  node: RichTextNode;
  renderMedia: (attachmentId: string) => ReactNode;
}

function renderInlineContent({ content }: RichTextNode): ReactNode {
  // An empty paragraph keeps its line.
  if (!content?.length) return ' ';
  return content.map(({ text = '\n', marks }, index) => (
    <NativeText key={index} style={marks?.map(({ type }) => MARK_STYLES[type])}>
      {text}
    </NativeText>
  ));
}

function ListMarker({ list, index }: { list: RichTextNode; index: number }) {
  if (list.type === 'taskList') return <CheckIndicator isChecked={!!list.content?.[index]?.attrs?.checked} />;
  const number = Number(list.attrs?.start ?? 1) + index;
  return <Text style={styles.marker}>{list.type === 'orderedList' ? `${number}. ` : '•'}</Text>;
}

/** Draws a document read-only with native views, without the start-up time of a WebView. */
export function DocumentView({ node, renderMedia }: DocumentViewProps) {
  const { colors } = useTheme();
  const renderChild = (child: RichTextNode, index: number) => (
    <DocumentView key={index} node={child} renderMedia={renderMedia} />
  );

  switch (node.type) {
    case 'paragraph':
      return <Text>{renderInlineContent(node)}</Text>;
    case 'codeBlock':
      return <Text variant="secret">{renderInlineContent(node)}</Text>;
    case 'heading':
      return (
        <Text role="heading" weight="bold" style={headings[Number(node.attrs?.level) - 1] ?? headings[2]}>
          {renderInlineContent(node)}
        </Text>
      );
    case 'bulletList':
    case 'orderedList':
    case 'taskList':
      return (
        <View style={node.type !== 'taskList' && styles.list}>
          {node.content?.map((item, index) => (
            <View key={index} style={[styles.item, node.type === 'taskList' && styles.taskItem]}>
              <ListMarker list={node} index={index} />
              <View style={styles.itemContent}>{item.content?.map(renderChild)}</View>
            </View>
          ))}
        </View>
      );
    case 'blockquote':
      return (
        <View style={[styles.quote, { borderColor: colors.border }]}>{node.content?.map(renderChild)}</View>
      );
    case 'horizontalRule':
      return <Divider />;
    case 'media':
      return renderMedia(String(node.attrs?.attachmentId));
    default:
      return <View style={styles.blocks}>{node.content?.map(renderChild)}</View>;
  }
}

const styles = StyleSheet.create({
  blocks: { gap: blockGap },
  list: { gap: spacing.xs },
  item: { flexDirection: 'row' },
  taskItem: { gap: checkboxGap, paddingVertical: spacing.xs },
  itemContent: { flex: 1 },
  marker: { minWidth: listIndent, paddingStart: spacing.xs },
  quote: { paddingStart: spacing.md, borderStartWidth: 3 },
});
