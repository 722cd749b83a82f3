'use dom';

import type { Editor } from '@tiptap/core';
import { type DOMImperativeFactory, IS_DOM, useDOMImperativeHandle } from 'expo/dom';
import { type RefObject, useEffect, useRef } from 'react';

import { useAreFontsSettled } from '../../../../ui/fonts';
import type { EditorCommand, RichTextEditorProps } from '../editorProps';
import { createEditor } from './createEditor';
import { runEditorCommand } from './editorCommands';
import { createStyleSheet } from './editorStyles';
import { restrictPage } from './restrictPage';

// The component owns the whole page only inside its WebView.
if (IS_DOM) restrictPage();

export default function TiptapEditor({ ref, ...props }: RichTextEditorProps) {
  const areFontsSettled = useAreFontsSettled();
  const containerRef = useRef<HTMLDivElement>(null);
  const editorRef = useRef<Editor>(null);
  // The bridge gives every callback a new identity on each update.
  const propsRef = useRef(props);
  useEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    const container = containerRef.current;
    if (!container || !areFontsSettled) return;
    let isMounted = true;
    void propsRef.current.loadDocument().then((documentJson) => {
      if (isMounted) editorRef.current = createEditor(container, documentJson, () => propsRef.current);
    });
    return () => {
      isMounted = false;
      editorRef.current?.destroy();
      editorRef.current = null;
    };
  }, [areFontsSettled]);

  useDOMImperativeHandle(
    ref as RefObject<DOMImperativeFactory | null>,
    () => ({
      runCommand(command) {
        if (editorRef.current) runEditorCommand(editorRef.current, command as EditorCommand);
      },
    }),
    [],
  );

  return (
    <>
      <style>{createStyleSheet(props.colors, props.fontScale)}</style>
      <div ref={containerRef} className="note-editor" dir={props.isRightToLeft ? 'rtl' : 'ltr'} />
    </>
  );
}
