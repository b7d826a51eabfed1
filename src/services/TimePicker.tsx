import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { LocalTime } from '../domain/localDate';
import { useTheme } from '../theme/useTheme';
import { deviceLocale } from './deviceLocale';
import type { TimePickerProps } from './types';

// The picker exchanges instants. After travel, Hermes and the native side disagree
// on the local zone, so both use UTC.
const PICKER_OPTIONS = { mode: 'time', timeZoneName: 'UTC' } as const;

function parseTime(time: LocalTime): Date {
  return new Date(`2000-01-01T${time}:00Z`);
}

function formatTime(instant: Date): LocalTime {
  return instant.toISOString().slice(11, 16);
}

function AndroidTimePicker({ time, onChange, onClose }: TimePickerProps): null {
  const closePicker = useEffectEvent(onClose);
  const selectTime = useEffectEvent(onChange);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...PICKER_OPTIONS,
      value: parseTime(time),
      is24Hour: deviceLocale.uses24HourClock(),
      onValueChange(_event, instant) {
        closePicker();
        selectTime(formatTime(instant));
      },
      onDismiss: () => closePicker(),
      onError: () => closePicker(),
    });
    return () => {
      // Rejects if the activity is gone, and the dialog with it.
      DateTimePickerAndroid.dismiss('time').catch(() => undefined);
    };
  }, [time]);

  return null;
}

function IosTimePicker({ time, label, onChange }: TimePickerProps): ReactNode {
  const { colorScheme } = useTheme();
  return (
    <DateTimePicker
      {...PICKER_OPTIONS}
      accessibilityLabel={label}
      display="spinner"
      themeVariant={colorScheme}
      value={parseTime(time)}
      onValueChange={(_event, instant) => onChange(formatTime(instant))}
      style={styles.spinner}
    />
  );
}

/** A dialog on Android, and an inline spinner on iOS. */
export const TimePicker =
  Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center', maxWidth: '100%' },
});
