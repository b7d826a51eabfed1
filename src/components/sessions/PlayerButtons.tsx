import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import { layoutStyles, SPACING } from '../../theme/layout';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { IconButton } from '../common/IconButton';
import { BreathingButton } from './BreathingButton';
import type { Breathing } from './useBreathing';

interface Props {
  isFirstStep: boolean;
  isLastStep: boolean;
  /** `null` unless the step is a breathing step. */
  breathing: Breathing | null;
  onBack: () => void;
  onContinue: () => void;
}

export function PlayerButtons({
  isFirstStep,
  isLastStep,
  breathing,
  onBack,
  onContinue,
}: Props): ReactNode {
  const { t } = useTranslation(['paths', 'common']);
  const isCompact = useIsCompact();
  const backButton =
    isCompact || breathing ? (
      <IconButton icon="arrow-back" label={t('common:back')} onPress={onBack} />
    ) : (
      <Button label={t('common:back')} variant="secondary" onPress={onBack} />
    );

  return (
    <View style={styles.row}>
      {!isFirstStep && backButton}
      <View style={layoutStyles.fill}>
        <ButtonRow>
          {breathing && <BreathingButton breathing={breathing} />}
          <Button
            label={t(isLastStep ? 'player.finish' : 'player.continue')}
            variant={breathing?.status === 'ready' ? 'secondary' : 'primary'}
            onPress={onContinue}
          />
        </ButtonRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
