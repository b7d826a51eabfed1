import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DISTORTIONS } from '../../content/distortions';
import type { DistortionId } from '../../domain/distortion';
import { SPACING } from '../../theme/layout';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { DistortionOption } from './DistortionOption';

interface Props {
  selectedIds: readonly DistortionId[];
  /** Called on each toggle, so that no way of closing the sheet loses a choice. */
  onChange: (distortionIds: DistortionId[]) => void;
  onClose: () => void;
}

export function DistortionPicker({
  selectedIds,
  onChange,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation('thoughts');

  function toggleDistortion(id: DistortionId): void {
    onChange(
      selectedIds.includes(id)
        ? selectedIds.filter(selectedId => selectedId !== id)
        : [...selectedIds, id]
    );
  }

  return (
    <Sheet
      title={t('picker.title')}
      footer={
        <Button
          label={t('picker.confirm', { count: selectedIds.length })}
          variant={selectedIds.length > 0 ? 'primary' : 'secondary'}
          onPress={onClose}
        />
      }
      onClose={onClose}
    >
      <View style={styles.options}>
        {DISTORTIONS.map(distortion => (
          <DistortionOption
            key={distortion.id}
            distortion={distortion}
            isSelected={selectedIds.includes(distortion.id)}
            onToggle={() => toggleDistortion(distortion.id)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: 2, marginHorizontal: -SPACING.sm },
});
