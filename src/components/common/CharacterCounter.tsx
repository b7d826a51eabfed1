import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { countCodePoints } from '../../domain/text';
import { AppText } from './AppText';

const VISIBLE_FROM_FRACTION = 0.9;

interface Props {
  text: string;
  limit: number;
}

/** Renders nothing until `text` is near `limit`. */
export function CharacterCounter({ text, limit }: Props): ReactNode {
  const { t } = useTranslation();
  const length = countCodePoints(text);
  if (length < limit * VISIBLE_FROM_FRACTION) return null;
  return (
    <AppText variant="caption" tone="secondary" style={styles.counter}>
      {t('characterLimit.counter', { length, limit })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  counter: { textAlign: 'right' },
});
