import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Quote } from '../../domain/quote';
import { MIN_WIDGET_OPACITY } from '../../domain/widgetConfig';
import { layoutStyles, SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { LabelledSlider } from '../common/LabelledSlider';
import { WIDGET_PLATFORM } from './widgetPlatform';
import { WidgetPreview } from './WidgetPreview';

interface Props {
  quote: Quote;
  opacity: number;
  onChange: (opacity: number) => void;
}

/** The opacity slider below its live preview. */
export function OpacityField({ quote, opacity, onChange }: Props): ReactNode {
  const { t } = useTranslation('widget');
  return (
    <>
      <WidgetPreview quote={quote} opacity={opacity} />
      <Card style={styles.card}>
        <LabelledSlider
          label={t('opacity.label')}
          accessibilityLabel={t('opacity.accessibilityLabel')}
          value={opacity}
          valueText={t('opacity.value', { opacity })}
          minimum={MIN_WIDGET_OPACITY}
          onChange={onChange}
        />
        <View style={layoutStyles.spacedRow}>
          <AppText variant="caption" tone="secondary">
            {t('opacity.minimum')}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {t('opacity.maximum')}
          </AppText>
        </View>
      </Card>
      <AppText variant="label" tone="secondary" style={styles.hint}>
        {t(`opacity.hint.${WIDGET_PLATFORM}`)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  hint: { paddingHorizontal: SPACING.lg },
});
