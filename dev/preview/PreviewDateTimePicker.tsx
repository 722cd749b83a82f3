import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';

import type { DateTimePickerProps } from '../../src/core/ports/dateTimePicker';
import { useTheme } from '../../src/ui/theme';
import { fontFamilies, radius, spacing } from '../../src/ui/tokens';

/** The browser's own date and time inputs stand in for the phone's picker. */
export function PreviewDateTimePicker({ mode, timeMs, onChange, isDark }: DateTimePickerProps) {
  const { colors } = useTheme();
  const [parts, setParts] = useState({
    date: lightFormat(timeMs, 'yyyy-MM-dd'),
    time: lightFormat(timeMs, 'HH:mm'),
  });

  function renderInput(type: 'date' | 'time', label: string) {
    return (
      <input
        type={type}
        aria-label={label}
        value={parts[type]}
        onChange={(event) => {
          const nextParts = { ...parts, [type]: event.target.value };
          setParts(nextParts);
          const pickedTimeMs = parseISO(`${nextParts.date}T${nextParts.time}`).getTime();
          if (nextParts.time && !Number.isNaN(pickedTimeMs)) onChange(pickedTimeMs);
        }}
        style={{
          flex: type === 'date' ? 3 : 2,
          minWidth: 0,
          padding: spacing.lg,
          border: `1px solid ${colors.border}`,
          borderRadius: radius.field,
          background: colors.surface,
          color: colors.text,
          font: `16px ${fontFamilies.medium}`,
        }}
      />
    );
  }

  return (
    <div style={{ display: 'flex', gap: spacing.sm, colorScheme: isDark ? 'dark' : 'light' }}>
      {renderInput('date', 'Date')}
      {mode === 'dateTime' && renderInput('time', 'Time')}
    </div>
  );
}
