import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DistortionId } from '../../domain/distortion';
import { SPACING } from '../../theme/layout';
import { Chip, ChipGroup } from '../common/Chip';
import { FieldLabel } from '../common/FieldLabel';
import { Icon } from '../common/Icon';
import { DistortionChip } from '../distortions/DistortionChip';
import { DistortionPicker } from './DistortionPicker';

interface Props {
  selectedIds: readonly DistortionId[];
  onChange: (distortionIds: DistortionId[]) => void;
}

export function DistortionsField({ selectedIds, onChange }: Props): ReactNode {
  const { t } = useTranslation('thoughts');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(): void {
    setIsPickerOpen(true);
  }

  return (
    <View style={styles.field}>
      <FieldLabel
        label={t('labels.distortions')}
        hint={t('hints.distortions')}
      />
      <ChipGroup>
        {selectedIds.map(id => (
          <DistortionChip key={id} distortionId={id} onPress={openPicker} />
        ))}
        <Chip
          label={t('picker.open')}
          accessibilityLabel={t('picker.openLabel')}
          leading={<Icon name="add" size={18} />}
          onPress={openPicker}
        />
      </ChipGroup>
      {isPickerOpen && (
        <DistortionPicker
          selectedIds={selectedIds}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
