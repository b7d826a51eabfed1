import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { AssessmentHeader } from '../../components/assessment/AssessmentHeader';
import { RatingOptions } from '../../components/assessment/RatingOptions';
import { Statement } from '../../components/assessment/Statement';
import { Button } from '../../components/common/Button';
import { DraftNotice } from '../../components/common/DraftNotice';
import { InlineError } from '../../components/common/InlineError';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { ASSESSMENT_ITEMS } from '../../content/assessment';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import {
  useAssessmentEditor,
  type AssessmentEditorOptions,
} from './useAssessmentEditor';

const ITEM_COUNT = ASSESSMENT_ITEMS.length;

export function AssessmentEditor(props: AssessmentEditorOptions): ReactNode {
  const { t } = useTranslation('assessment');
  const navigation = useNavigation();
  const scrollRef = useRef<ComponentRef<typeof ScreenScrollView>>(null);
  const editor = useAssessmentEditor(props);
  const { item, itemIndex, rating, save } = editor;

  function handleBack(): void {
    // A widget tap can open another screen above this one.
    if (itemIndex > 0 && navigation.isFocused()) editor.showPreviousItem();
    else navigation.goBack();
  }
  useAndroidBack(handleBack);

  // The options keep the scroll position and the screen reader's focus across items.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    AccessibilityInfo.announceForAccessibility(
      t('announcement', {
        position: itemIndex + 1,
        total: ITEM_COUNT,
        text: item.text,
      })
    );
  }, [item, itemIndex, t]);

  return (
    <Screen
      header={
        <AssessmentHeader
          itemIndex={itemIndex}
          itemCount={ITEM_COUNT}
          onBack={handleBack}
          onClose={navigation.goBack}
        />
      }
      footer={
        itemIndex === ITEM_COUNT - 1 && (
          <>
            {save.hasFailed && (
              <InlineError message={t('saveFailed')} onRetry={save.retryTask} />
            )}
            <Button
              label={t('submit')}
              isDisabled={rating === undefined}
              onPress={save.runTask}
            />
          </>
        )
      }
    >
      <ScreenScrollView ref={scrollRef}>
        {editor.isResumedItem && (
          <DraftNotice onDiscard={editor.discardDraft} />
        )}
        <Statement
          key={item.id}
          text={item.text}
          hasInstruction={itemIndex === 0}
        />
        <RatingOptions
          label={item.text}
          value={rating}
          onChange={editor.rateItem}
        />
      </ScreenScrollView>
    </Screen>
  );
}
