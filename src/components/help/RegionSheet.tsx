import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HELP_REGIONS } from '../../content/helpRegionCatalogue';
import { UNLISTED_REGION_CODE } from '../../domain/helpRegion';
import { useAction } from '../../hooks/useAction';
import { layoutStyles, RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { InlineError } from '../common/InlineError';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';

interface Props {
  selectedCode: string;
  /** If it rejects, the sheet stays open with a retry. Otherwise `onClose` follows. */
  onSelect: (code: string) => Promise<unknown>;
  onClose: () => void;
}

export function RegionSheet({
  selectedCode,
  onSelect,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation(['help', 'common']);
  const { accents } = useTheme();
  const selection = useAction(async (code: string) => {
    await onSelect(code);
    onClose();
  });

  function renderOption(code: string, name: string): ReactNode {
    const isSelected = code === selectedCode;
    return (
      <Touchable
        key={code}
        role="radio"
        aria-label={name}
        aria-checked={isSelected}
        isChoice
        onPress={() => selection.runTask(code)}
        style={[
          layoutStyles.row,
          styles.option,
          isSelected && { backgroundColor: accents.blue.tint },
        ]}
      >
        <AppText
          variant={isSelected ? 'bodySemibold' : 'body'}
          tone={isSelected ? 'blue' : 'primary'}
          style={layoutStyles.fill}
        >
          {name}
        </AppText>
        {isSelected && <Icon name="checkmark" tone="blue" />}
      </Touchable>
    );
  }

  return (
    <Sheet title={t('region.sheetTitle')} onClose={onClose}>
      {selection.hasFailed && (
        <InlineError
          message={t('common:changeFailed')}
          onRetry={selection.retryTask}
        />
      )}
      <View role="radiogroup" aria-label={t('region.sheetTitle')}>
        {HELP_REGIONS.map(({ code, name }) => renderOption(code, name))}
        {renderOption(UNLISTED_REGION_CODE, t('region.unlisted'))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.field,
  },
});
