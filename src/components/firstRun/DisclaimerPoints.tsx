import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layoutStyles, SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { TextButton } from '../common/TextButton';

// The notices that the user accepts come first, so a small screen shows them.
const POINTS = [
  { id: 'selfHelp', icon: 'medkit', accent: 'teal' },
  { id: 'danger', icon: 'call', accent: 'gold' },
  { id: 'privacy', icon: 'lock-closed', accent: 'blue' },
] as const;

export function DisclaimerPoints({
  onGetHelp,
}: {
  onGetHelp: () => void;
}): ReactNode {
  const { t } = useTranslation(['firstRun', 'common']);
  return (
    <View style={styles.list}>
      {POINTS.map(({ id, icon, accent }) => (
        <View key={id} style={styles.point}>
          <IconTile icon={icon} accent={accent} />
          <View style={layoutStyles.fill}>
            <AppText role="heading" variant="bodySemibold">
              {t(`disclaimer.${id}.title`)}
            </AppText>
            <AppText tone="secondary">{t(`disclaimer.${id}.message`)}</AppText>
            {id === 'danger' && (
              <TextButton
                label={t('common:getHelp')}
                onPress={onGetHelp}
                style={styles.helpLink}
              />
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.lg },
  point: { flexDirection: 'row', gap: SPACING.md },
  helpLink: { alignSelf: 'flex-start', marginVertical: -SPACING.sm },
});
