import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LocalTime } from '../../domain/localDate';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useServices } from '../../hooks/useServices';
import { layoutStyles, SIZES, SPACING } from '../../theme/layout';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';
import { TextButton } from '../common/TextButton';

interface Props {
  time: LocalTime;
  onChange: (time: LocalTime) => void;
}

/** Shows `time` in a chip that opens the device's time picker. */
export function ReminderTimeField({ time, onChange }: Props): ReactNode {
  const { t } = useTranslation(['reminders', 'common']);
  const { TimePicker } = useServices();
  const { formatTime } = useDateLabels();
  const isCompact = useIsCompact();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function closePicker(): void {
    setIsPickerOpen(false);
  }

  // Android's picker is a separate window, which would stay above the lock.
  useAppStateChange(status => {
    if (status === 'background') closePicker();
  });

  return (
    <View style={styles.field}>
      <View style={[layoutStyles.spacedRow, !isCompact && styles.indented]}>
        <Chip
          label={t('around', { time: formatTime(time) })}
          leading={<Icon name="time-outline" size={18} />}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        />
        {isPickerOpen && (
          <TextButton label={t('common:done')} onPress={closePicker} />
        )}
      </View>
      {isPickerOpen && (
        <TimePicker
          time={time}
          label={t('timeLabel')}
          onChange={onChange}
          onClose={closePicker}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: -SPACING.xs, paddingBottom: SPACING.sm },
  indented: { marginLeft: SIZES.touchTarget + SPACING.md },
});
