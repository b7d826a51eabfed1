import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPath } from '../../content/paths';
import type { Session } from '../../domain/path';
import { SPACING } from '../../theme/layout';
import { Landscape } from '../art/Landscape';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';

interface Props {
  session: Session;
  onPress: () => void;
}

export function SessionLinkCard({ session, onPress }: Props): ReactNode {
  const { t } = useTranslation('distortions');
  const { pathId, title, order, minutes } = session;
  const path = getPath(pathId).shortTitle;
  return (
    <Card isFullBleed onPress={onPress}>
      <Landscape pathId={pathId} viewBox="0 16 360 130" style={styles.art} />
      <View style={styles.body}>
        <ListRow
          title={title}
          subtitle={t('session', { path, order, minutes })}
          trailing={<Icon name="chevron-forward" size={18} tone="secondary" />}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  art: { aspectRatio: 3 },
  body: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
