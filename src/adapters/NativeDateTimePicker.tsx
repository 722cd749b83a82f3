import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../core/ports/dateTimePicker';

/** Android has no combined picker, so its date dialog is followed by its time dialog. */
function AndroidDialogs({
  mode,
  timeMs,
  uses24HourClock,
  onConfirm,
  onCancel,
  onError,
}: DateTimePickerProps) {
  const openDialogs = useEffectEvent(() => {
    function openDialog(dialogMode: 'date' | 'time', value: Date) {
      DateTimePickerAndroid.open({
        mode: dialogMode,
        value,
        is24Hour: uses24HourClock ?? undefined,
        onValueChange(_event, pickedDate) {
          if (dialogMode === 'date' && mode === 'dateTime') openDialog('time', pickedDate);
          else onConfirm(pickedDate.getTime());
        },
        onDismiss: onCancel,
        onError,
      });
    }
    openDialog('date', new Date(timeMs));
  });

  useEffect(() => {
    openDialogs();
    // A dialog is a window of its own and would stay on screen after a lock.
    return () =>
      void Promise.allSettled([DateTimePickerAndroid.dismiss('date'), DateTimePickerAndroid.dismiss('time')]);
  }, []);

  return null;
}

function IosCalendar({ mode, timeMs, locale, isDark, accentColor, onChange }: DateTimePickerProps) {
  return (
    <DateTimePicker
      mode={mode === 'date' ? 'date' : 'datetime'}
      display="inline"
      value={new Date(timeMs)}
      locale={locale}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={accentColor}
      onValueChange={(_event, pickedDate) => onChange(pickedDate.getTime())}
      style={styles.calendar}
    />
  );
}

export function NativeDateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'android' ? <AndroidDialogs {...props} /> : <IosCalendar {...props} />;
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
