import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

export interface PresentedSheet {
  key: number;
  content: ReactNode;
  isClosing: boolean;
  dismiss: () => void;
}

export const useSheets = create<PresentedSheet[]>(() => []);

let sheetCount = 0;

/** Shows a bottom sheet. Resolves to the value passed to `close`, or to undefined when it is dismissed. */
export function presentSheet<TResult = void>(
  render: (close: (result?: TResult) => void) => ReactNode,
): Promise<TResult | undefined> {
  Keyboard.dismiss();
  sheetCount += 1;
  const key = sheetCount;
  return new Promise((resolve) => {
    function close(result?: TResult) {
      useSheets.setState(
        (sheets) => sheets.map((sheet) => (sheet.key === key ? { ...sheet, isClosing: true } : sheet)),
        true,
      );
      resolve(result);
    }
    const sheet = { key, content: render(close), isClosing: false, dismiss: () => close() };
    useSheets.setState((sheets) => [...sheets, sheet], true);
  });
}

export function removeSheet(key: number): void {
  useSheets.setState((sheets) => sheets.filter((sheet) => sheet.key !== key), true);
}

/** Removes every sheet at once, without animation. */
export function dismissAllSheets(): void {
  for (const sheet of useSheets.getState()) sheet.dismiss();
  useSheets.setState([], true);
}

export function useIsSheetOpen(): boolean {
  return useSheets((sheets) => sheets.some((sheet) => !sheet.isClosing));
}
