import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';

interface Props {
  prompt: string;
  onWrite: () => void;
}

export function DailyPromptCard({ prompt, onWrite }: Props): ReactNode {
  const { t } = useTranslation('journal');
  return (
    <Card glowAccent="gold">
      <AppText variant="overline" tone="gold">
        {t('prompt.overline')}
      </AppText>
      <AppText variant="quote">{prompt}</AppText>
      <Button
        label={t('prompt.write')}
        variant="secondary"
        isSmall
        onPress={onWrite}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
});
