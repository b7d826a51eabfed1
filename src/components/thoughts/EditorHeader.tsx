import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { isBlank } from '../../domain/text';
import { DURATIONS, layoutStyles, SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { NavigationHeader } from '../common/NavigationHeader';
import { DeleteRecordButton } from './DeleteRecordButton';
import { ThoughtExcerpt } from './ThoughtExcerpt';

interface Props {
  /** Replaces the title unless blank, so that it stays in view at no cost in height. */
  pinnedThought: string;
  /** `null` hides the delete button. */
  onDelete: (() => Promise<void>) | null;
}

export function EditorHeader({ pinnedThought, onDelete }: Props): ReactNode {
  const { t } = useTranslation('thoughts');
  return (
    <NavigationHeader dismissIcon="close">
      {isBlank(pinnedThought) ? (
        <AppText role="heading" variant="heading" style={layoutStyles.fill}>
          {t('editor.title')}
        </AppText>
      ) : (
        <Animated.View
          testID="pinned-thought"
          entering={FadeIn.duration(DURATIONS.medium)}
          style={styles.pinnedThought}
        >
          <ThoughtExcerpt
            thought={pinnedThought}
            variant="quoteSmall"
            numberOfLines={2}
          />
        </Animated.View>
      )}
      {onDelete && <DeleteRecordButton onDelete={onDelete} />}
    </NavigationHeader>
  );
}

const styles = StyleSheet.create({
  // Two lines are taller than the close button, and must not move the form.
  pinnedThought: { flex: 1, marginVertical: -SPACING.xs },
});
