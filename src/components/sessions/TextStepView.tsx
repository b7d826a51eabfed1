import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getQuote } from '../../content/quoteCatalogue';
import type { TextStep } from '../../domain/path';
import type { AccentName } from '../../theme/colors';
import { Button } from '../common/Button';
import { QuoteCard } from '../quotes/QuoteCard';
import { StepText } from './StepText';

interface Props {
  step: TextStep;
  sessionTitle: string;
  accent: AccentName;
  onOpenHelp: () => void;
}

export function TextStepView({
  step,
  sessionTitle,
  accent,
  onOpenHelp,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <StepText
        overline={sessionTitle}
        title={step.title}
        body={step.body}
        accent={accent}
      />
      {step.quoteId !== undefined && (
        <QuoteCard quote={getQuote(step.quoteId)} />
      )}
      {step.hasHelpLink && (
        <Button
          label={t('getHelp')}
          icon="help-buoy-outline"
          variant="secondary"
          isSmall
          onPress={onOpenHelp}
          style={styles.helpButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  helpButton: { alignSelf: 'flex-start' },
});
