html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
}

.preview {
  color-scheme: light dark;
  position: fixed;
  inset: 0;
  display: flex;
  flex-wrap: wrap;
  align-items: safe center;
  justify-content: center;
  gap: 24px 48px;
  padding: 16px;
  overflow: auto;
  background: light-dark(#d8dcd4, #262d2b);
  color: light-dark(#141a18, #edf2ef);
  font:
    14px/20px Inter_400Regular,
    system-ui,
    sans-serif;
}

#phone {
  position: relative;
  display: flex;
  flex-direction: column;
  width: var(--phone-width, 390px);
  height: min(var(--phone-height, 844px), 100vh - 32px);
  border-radius: 44px;
  overflow: clip;
  isolation: isolate;
}

#phone .status-bar {
  position: absolute;
  z-index: 1;
  pointer-events: none;
  padding: 20px 36px 6px;
  font:
    15px/20px Inter_600SemiBold,
    system-ui;
}

/* react-native-safe-area-context reads the insets from the padding of this probe element. */
body > div[style*='safe-area-inset-top'] {
  padding: 46px 0 18px !important;
  transition: none !important;
}

/* A phone draws no focus ring and no scroll bar. */
#phone * {
  outline: none;
  scrollbar-width: none;
}

/* React Native mirrors `textAlign: 'left'` in a right-to-left layout; react-native-web does not. */
#phone [dir='rtl'] .r-fdjqy7,
#phone [dir='rtl'] .r-textAlign-fdjqy7 {
  text-align: right;
}

.controls {
  width: 340px;
  max-height: min(844px, 100vh - 32px);
  overflow: auto;
}

.controls h1 {
  margin: 0;
  font:
    20px/28px Inter_700Bold,
    system-ui;
}

.controls fieldset {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  min-width: 0;
  margin: 12px 0 0;
  padding: 4px 0 0;
  border: 0;
}

.controls legend {
  padding: 0;
  font-family: Inter_600SemiBold, system-ui;
}

.controls button,
.controls select {
  padding: 6px 12px;
  border: 0;
  border-radius: 10px;
  background: light-dark(#fff, #3a4441);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.controls label {
  display: flex;
  align-items: center;
  gap: 6px;
}

.controls output {
  width: 100%;
  overflow-wrap: anywhere;
  font-family: JetBrainsMono_500Medium, monospace;
}

/* A phone keeps the layout of a covered screen. With `display: none`, its list would measure rows as 0 and mount them all. */
#phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
