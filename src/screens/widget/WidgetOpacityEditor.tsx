import { useForm } from '@tanstack/react-form';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { InlineError } from '../../components/common/InlineError';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import type { ScreenFrameProps } from '../../components/common/ScreenFrame';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { TitleHeader } from '../../components/common/TitleHeader';
import { OpacityField } from '../../components/widget/OpacityField';
import { getQuoteOfTheDay } from '../../content/quoteCatalogue';
import { MAX_WIDGET_OPACITY } from '../../domain/widgetConfig';
import { useAction } from '../../hooks/useAction';
import { useHaptics } from '../../hooks/useHaptics';
import { useToday } from '../../hooks/useToday';
import {
  useGetWidgetStateQuery,
  useSaveWidgetOpacityMutation,
} from '../../store/widgetApi';

interface Props {
  /** `Screen` needs a navigator, which Android's configuration activity lacks. */
  Frame: ComponentType<ScreenFrameProps>;
  onClose: (isSaved: boolean) => void;
}

export function WidgetOpacityEditor({ Frame, onClose }: Props): ReactNode {
  const { t } = useTranslation(['widget', 'common']);
  const today = useToday();
  const playHaptic = useHaptics();
  const stateQuery = useGetWidgetStateQuery();
  const [saveOpacity] = useSaveWidgetOpacityMutation();
  // The form follows the stored opacity until the slider is moved.
  const form = useForm({
    defaultValues: { opacity: stateQuery.data?.opacity ?? MAX_WIDGET_OPACITY },
  });
  const save = useAction(async () => {
    await saveOpacity(form.getFieldValue('opacity')).unwrap();
    playHaptic('success');
    onClose(true);
  });

  return (
    <Frame
      header={
        <TitleHeader
          overline={t('opacity.overline')}
          title={t('opacity.title')}
        >
          <IconButton
            icon="close"
            label={t('common:close')}
            onPress={() => onClose(false)}
          />
        </TitleHeader>
      }
      footer={
        stateQuery.isSuccess && (
          <>
            {save.hasFailed && (
              <InlineError
                message={t('opacity.saveFailed')}
                onRetry={save.retryTask}
              />
            )}
            <Button label={t('common:done')} onPress={save.runTask} />
          </>
        )
      }
    >
      <ScreenScrollView>
        <QueryBoundary query={stateQuery}>
          {({ quoteOffset }) => (
            <form.Field name="opacity">
              {field => (
                <OpacityField
                  quote={getQuoteOfTheDay(today, quoteOffset)}
                  opacity={field.state.value}
                  onChange={field.handleChange}
                />
              )}
            </form.Field>
          )}
        </QueryBoundary>
      </ScreenScrollView>
    </Frame>
  );
}
