import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';

import type { WorkedExample } from '../../domain/distortion';
import { removeMarks } from '../../domain/markedText';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import type { AccentName } from '../../theme/colors';
import { layoutStyles, SPACING } from '../../theme/layout';
import { IconButton } from '../common/IconButton';
import { PageDots } from './PageDots';
import { PageSection } from './PageSection';
import { usePager } from './usePager';
import { WorkedExampleCard } from './WorkedExampleCard';

interface Props {
  examples: readonly WorkedExample[];
  accent: AccentName;
}

export function WorkedExamples({ examples, accent }: Props): ReactNode {
  const { t } = useTranslation(['distortions', 'common']);
  const total = examples.length;
  const [pageWidth, handleLayout] = useLayoutWidth();
  const { scrollRef, pageIndex, showPage, handleScroll, realignPage } =
    usePager(total, pageWidth);

  // Screen reader focus stays on the button, so the new example is announced.
  function showExample(index: number): void {
    const example = examples[index];
    if (!example) return;
    showPage(index);
    AccessibilityInfo.announceForAccessibility(
      t('examples.announcement', {
        ...example,
        thought: removeMarks(example.thought),
        position: index + 1,
        total,
      })
    );
  }

  return (
    <PageSection
      title={t('examples.title')}
      caption={t('common:position', { position: pageIndex + 1, total })}
    >
      <View onLayout={handleLayout} style={styles.viewport}>
        <ScrollView
          ref={scrollRef}
          testID="worked-examples"
          tabIndex={0}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={handleScroll}
          onContentSizeChange={realignPage}
        >
          {pageWidth > 0 &&
            examples.map((example, index) => (
              <View
                key={example.area}
                aria-hidden={index !== pageIndex}
                style={[styles.page, { width: pageWidth }]}
              >
                <WorkedExampleCard example={example} accent={accent} />
              </View>
            ))}
        </ScrollView>
      </View>
      <View style={layoutStyles.spacedRow}>
        <IconButton
          icon="chevron-back"
          label={t('examples.previous')}
          isDisabled={pageIndex === 0}
          onPress={() => showExample(pageIndex - 1)}
        />
        <PageDots pageIndex={pageIndex} pageCount={total} accent={accent} />
        <IconButton
          icon="chevron-forward"
          label={t('examples.next')}
          isDisabled={pageIndex === total - 1}
          onPress={() => showExample(pageIndex + 1)}
        />
      </View>
    </PageSection>
  );
}

// A ScrollView clips, so the viewport extends beyond the card to include its shadow.
const styles = StyleSheet.create({
  viewport: {
    marginHorizontal: -SPACING.screen,
    marginTop: -SPACING.md,
    marginBottom: -SPACING.xxl,
  },
  page: {
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xxl,
  },
});
