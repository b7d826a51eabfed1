import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationHeader } from '../../components/common/NavigationHeader';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { RestoreIntro } from '../../components/data/RestoreIntro';
import { RestoreOutcome } from '../../components/data/RestoreOutcome';
import { RestorePreview } from '../../components/data/RestorePreview';
import { RestoreRefusal } from '../../components/data/RestoreRefusal';
import { RestoreActions } from './RestoreActions';
import { useRestoreFlow } from './useRestoreFlow';

export function RestoreScreen(): ReactNode {
  const { t } = useTranslation('data');
  const flow = useRestoreFlow();
  const { step } = flow;

  return (
    <Screen header={<NavigationHeader />} footer={<RestoreActions {...flow} />}>
      {/* The key starts each step scrolled to the top. */}
      <ScreenScrollView key={step.name}>
        {step.name === 'intro' && <RestoreIntro />}
        {step.name === 'refused' && (
          <RestoreRefusal fileName={step.fileName} refusal={step.refusal} />
        )}
        {step.name === 'preview' && (
          <RestorePreview fileName={step.fileName} content={step.content} />
        )}
        {step.name === 'restored' && (
          <RestoreOutcome
            icon="checkmark-circle"
            accent="green"
            title={t('restored.title')}
            message={t('restored.message')}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
