import { startOfMinute } from 'date-fns/startOfMinute';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateTimePickerMode } from '../../core/ports/dateTimePicker';
import { Button } from '../../ui/Button';
import { SheetContent } from '../../ui/SheetContent';
import { presentSheet } from '../../ui/sheetStore';
import { useTheme } from '../../ui/theme';
import { usePlatformViews, usePorts } from '../shell/appContext';
import { useErrorReporter } from '../shell/useAction';
import { useFormatters } from '../shell/useFormatters';

interface PickOptions {
  title: string;
  mode: DateTimePickerMode;
  initialTimeMs: number;
}

function DateTimeSheet({
  title,
  mode,
  initialTimeMs,
  close,
}: PickOptions & { close: (timeMs?: number) => void }) {
  const { t } = useTranslation();
  const { DateTimePicker } = usePlatformViews();
  const { system } = usePorts();
  const { colors, isDark } = useTheme();
  const { locale } = useFormatters();
  const reportError = useErrorReporter();
  const [timeMs, setTimeMs] = useState(initialTimeMs);
  const confirmTime = (pickedTimeMs: number) => close(startOfMinute(pickedTimeMs).getTime());
  return (
    <SheetContent
      title={title}
      footer={<Button label={t('common.done')} onPress={() => confirmTime(timeMs)} />}
    >
      <DateTimePicker
        mode={mode}
        timeMs={timeMs}
        onChange={setTimeMs}
        onConfirm={confirmTime}
        onCancel={() => close()}
        onError={(error) => {
          close();
          reportError(error);
        }}
        locale={locale}
        uses24HourClock={system.getUses24HourClock()}
        isDark={isDark}
        accentColor={colors.accent}
      />
    </SheetContent>
  );
}

/** Shows the platform's picker. Resolves to Unix milliseconds, or to undefined when it is dismissed. */
export function pickDateTime(options: PickOptions): Promise<number | undefined> {
  return presentSheet<number>((close) => <DateTimeSheet {...options} close={close} />);
}
