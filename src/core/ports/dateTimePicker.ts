export type DateTimePickerMode = 'date' | 'dateTime';

/**
 * An inline picker calls `onChange` and leaves confirmation to its parent. A picker that opens
 * dialogs of its own ends with `onConfirm`, `onCancel` or `onError` instead.
 */
export interface DateTimePickerProps {
  mode: DateTimePickerMode;
  timeMs: number;
  onChange: (timeMs: number) => void;
  onConfirm: (timeMs: number) => void;
  onCancel: () => void;
  onError: (error: unknown) => void;
  /** A BCP 47 tag. */
  locale: string;
  /** Null selects the platform's default. */
  uses24HourClock: boolean | null;
  isDark: boolean;
  accentColor: string;
}
