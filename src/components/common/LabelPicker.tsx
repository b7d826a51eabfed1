import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  countCodePoints,
  deduplicateLabels,
  getLabelKey,
  LABEL_LIMIT,
} from '../../domain/text';
import { layoutStyles, SPACING } from '../../theme/layout';
import { Button } from './Button';
import { Chip, ChipGroup } from './Chip';
import { Icon } from './Icon';
import { TextField } from './TextField';

interface Props {
  suggestions: readonly string[];
  selectedLabels: readonly string[];
  onChangeSelection: (labels: string[]) => void;
  /** Names the field for a custom label. */
  fieldLabel: string;
  /** The form owns this text, so that it is autosaved and included on save. */
  pendingLabel: string;
  onChangePendingLabel: (label: string) => void;
  /** Chips that follow the labels. */
  children?: ReactNode;
}

/** Multi-select chips plus the user's own label, for emotions and mood tags. */
export function LabelPicker({
  suggestions,
  selectedLabels,
  onChangeSelection,
  fieldLabel,
  pendingLabel,
  onChangePendingLabel,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const isFieldVisible = isAdding || pendingLabel !== '';
  const selectedKeys = selectedLabels.map(getLabelKey);

  function toggleLabel(label: string): void {
    const key = getLabelKey(label);
    onChangeSelection(
      selectedKeys.includes(key)
        ? selectedLabels.filter(selected => getLabelKey(selected) !== key)
        : [...selectedLabels, label]
    );
  }

  function addPendingLabel(): void {
    if (countCodePoints(pendingLabel) > LABEL_LIMIT) return;
    const key = getLabelKey(pendingLabel);
    const suggestion = suggestions.find(label => getLabelKey(label) === key);
    onChangeSelection(
      deduplicateLabels([...selectedLabels, suggestion ?? pendingLabel])
    );
    onChangePendingLabel('');
    setIsAdding(false);
  }

  return (
    <View style={styles.picker}>
      <ChipGroup>
        {deduplicateLabels([...suggestions, ...selectedLabels]).map(label => (
          <Chip
            key={label}
            label={label}
            isSelected={selectedKeys.includes(getLabelKey(label))}
            onPress={() => toggleLabel(label)}
          />
        ))}
        {children}
        {!isFieldVisible && (
          <Chip
            label={t('labelPicker.addOwn')}
            leading={<Icon name="add" size={18} />}
            onPress={() => setIsAdding(true)}
          />
        )}
      </ChipGroup>
      {isFieldVisible && (
        <View style={styles.fieldRow}>
          <TextField
            label={fieldLabel}
            isLabelHidden
            placeholder={fieldLabel}
            value={pendingLabel}
            onChangeText={onChangePendingLabel}
            onFocus={() => setIsAdding(true)}
            onSubmitEditing={addPendingLabel}
            characterLimit={LABEL_LIMIT}
            multiline={false}
            autoFocus={isAdding}
            returnKeyType="done"
            containerStyle={layoutStyles.fill}
          />
          <Button
            label={t('labelPicker.add')}
            variant="secondary"
            onPress={addPendingLabel}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.xs },
  fieldRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
});
