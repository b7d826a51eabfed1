import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TagCount } from '../../domain/moodTags';
import { AppText } from '../common/AppText';
import { BarRow } from '../common/BarRow';
import { InsightCard } from '../common/InsightCard';
import { ProgressBar } from '../common/ProgressBar';

const MAX_INLINE_TAG_LENGTH = 10;

/** `tagCounts` is in descending order of count. */
export function TopTagsCard({
  tagCounts,
}: {
  tagCounts: readonly TagCount[];
}): ReactNode {
  const { t } = useTranslation('mood');
  const [topTag] = tagCounts;
  const hasLongTag = tagCounts.some(
    ({ tag }) => tag.length > MAX_INLINE_TAG_LENGTH
  );
  return (
    <InsightCard title={t('tags.title')}>
      {topTag ? (
        <View>
          {tagCounts.map(({ tag, count }) => (
            <BarRow
              key={tag}
              label={tag}
              valueText={String(count)}
              accessibilityLabel={t('tags.count', { tag, count })}
              isStacked={hasLongTag}
            >
              <ProgressBar fraction={count / topTag.count} accent="blue" />
            </BarRow>
          ))}
        </View>
      ) : (
        <AppText variant="label" tone="secondary">
          {t('tags.empty')}
        </AppText>
      )}
    </InsightCard>
  );
}
