import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportContent } from '../../domain/exportFormat';
import type { Refusal } from '../../domain/restoreParser';
import { showToast } from '../../hooks/toast';
import { useAction, type Action } from '../../hooks/useAction';
import { useHaptics } from '../../hooks/useHaptics';
import { useServices } from '../../hooks/useServices';
import { readExportFile } from '../../services/readExportFile';
import { useRestoreDataMutation } from '../../store/dataApi';
import {
  useFinishOnboardingMutation,
  useGetFlagsQuery,
} from '../../store/startupApi';

type RestoreStep =
  | { name: 'intro' }
  | { name: 'refused'; fileName: string; refusal: Refusal }
  | { name: 'preview'; fileName: string; content: ExportContent }
  | { name: 'restored' };

export interface RestoreFlow {
  step: RestoreStep;
  chooseFile: Action;
  restoreFile: Action<[ExportContent]>;
  /** Returns to Settings, or finishes onboarding and opens Home. */
  leaveScreen: Action;
}

/** The parsed file is component state, so it is released with the screen and never cached. */
export function useRestoreFlow(): RestoreFlow {
  const { t } = useTranslation('data');
  const navigation = useNavigation();
  const { fileTransfer } = useServices();
  const playHaptic = useHaptics();
  const { data: flags } = useGetFlagsQuery();
  const [restoreData, restoreRequest] = useRestoreDataMutation();
  const [finishOnboarding] = useFinishOnboardingMutation();
  const [step, setStep] = useState<RestoreStep>({ name: 'intro' });
  const isOnboarding = !flags?.isOnboardingFinished;

  const chooseFile = useAction(async () => {
    const file = await fileTransfer.pickFile();
    if (!file) return;
    const result = await readExportFile(file);
    // A failure to restore the previous file must not offer a retry for this one.
    restoreRequest.reset();
    setStep(
      'refusal' in result
        ? { name: 'refused', fileName: file.name, refusal: result.refusal }
        : { name: 'preview', fileName: file.name, content: result.content }
    );
  });

  const leaveScreen = useAction(async () => {
    if (isOnboarding) {
      await finishOnboarding().unwrap();
      showToast(t('restored.title'));
      navigation.reset({ routes: [{ name: 'Tabs' }] });
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  const restoreFile = useAction(async (content: ExportContent) => {
    await restoreData(content).unwrap();
    playHaptic('success');
    setStep({ name: 'restored' });
    if (isOnboarding) await leaveScreen.runTask();
  });

  return {
    step,
    chooseFile,
    restoreFile: { ...restoreFile, hasFailed: restoreRequest.isError },
    leaveScreen,
  };
}
