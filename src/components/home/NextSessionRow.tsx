import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Path, Session } from '../../domain/path';
import { useIsCompact } from '../../hooks/useIsCompact';
import { PATH_ACCENTS } from '../../theme/accents';
import { layoutStyles, SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

interface Props {
  path: Path;
  session: Session;
  isStarted: boolean;
  onOpen: () => void;
}

export function NextSessionRow({
  path,
  session,
  isStarted,
  onOpen,
}: Props): ReactNode {
  const { t } = useTranslation('home');
  const isCompact = useIsCompact();
  const { order, minutes, title } = session;
  return (
    <View style={styles.text}>
      <AppText variant="overline" tone={PATH_ACCENTS[path.id]}>
        {path.title}
      </AppText>
      <View style={isCompact ? styles.stack : layoutStyles.row}>
        <View style={[styles.text, !isCompact && layoutStyles.fill]}>
          <AppText role="heading" variant="subheading">
            {title}
          </AppText>
          <AppText variant="label" tone="secondary">
            {t('session.details', {
              order,
              total: path.sessions.length,
              minutes,
            })}
          </AppText>
        </View>
        <Button
          label={t(isStarted ? 'continue' : 'begin')}
          isSmall
          onPress={onOpen}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.sm },
  text: { gap: SPACING.xs / 2 },
});
