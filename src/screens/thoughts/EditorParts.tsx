import type { ReactNode } from 'react';

import { CounterQuestions } from '../../components/thoughts/CounterQuestions';
import { DistortionsField } from '../../components/thoughts/DistortionsField';
import { EditorPartCard } from '../../components/thoughts/EditorPartCard';
import { ReratingField } from '../../components/thoughts/ReratingField';
import { ReratingSlider } from '../../components/thoughts/ReratingSlider';
import { ThoughtExcerpt } from '../../components/thoughts/ThoughtExcerpt';
import { EmotionsField } from './EmotionsField';
import { EmotionSliders } from './EmotionSliders';
import { LongTextField, type EditorFieldProps } from './LongTextField';

export function NoticePart(props: EditorFieldProps): ReactNode {
  return (
    <EditorPartCard part="notice">
      <LongTextField name="situation" {...props} />
      <LongTextField name="automaticThought" {...props} />
      <EmotionsField {...props} />
    </EditorPartCard>
  );
}

export function TestPart(props: EditorFieldProps): ReactNode {
  const { form } = props;
  return (
    <EditorPartCard part="test">
      <form.Subscribe selector={state => state.values.automaticThought}>
        {thought => (
          <ThoughtExcerpt thought={thought} variant="quote" numberOfLines={4} />
        )}
      </form.Subscribe>
      <form.Field name="distortionIds">
        {({ state, handleChange }) => (
          <DistortionsField selectedIds={state.value} onChange={handleChange} />
        )}
      </form.Field>
      <LongTextField name="evidenceFor" isTall {...props} />
      <LongTextField name="evidenceAgainst" isTall {...props} />
    </EditorPartCard>
  );
}

export function ReframePart(props: EditorFieldProps): ReactNode {
  const { form } = props;
  return (
    <EditorPartCard part="reframe">
      <form.Subscribe selector={state => state.values.distortionIds}>
        {distortionIds => <CounterQuestions distortionIds={distortionIds} />}
      </form.Subscribe>
      <LongTextField name="balancedThought" isTall {...props} />
      <form.Subscribe selector={state => state.values.emotions.length > 0}>
        {hasEmotions =>
          hasEmotions && (
            <ReratingField>
              <EmotionSliders form={form} Slider={ReratingSlider} />
            </ReratingField>
          )
        }
      </form.Subscribe>
    </EditorPartCard>
  );
}
