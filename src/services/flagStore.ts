import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Flags, FlagStore } from './types';

const FLAG_NAMES: readonly (keyof Flags)[] = [
  'isDisclaimerAccepted',
  'isOnboardingFinished',
];

async function getFlag(name: keyof Flags): Promise<boolean> {
  return (await AsyncStorage.getItem(name)) === 'true';
}

export const flagStore: FlagStore = {
  getFlags: async () => ({
    isDisclaimerAccepted: await getFlag('isDisclaimerAccepted'),
    isOnboardingFinished: await getFlag('isOnboardingFinished'),
  }),
  setFlag: name => AsyncStorage.setItem(name, 'true'),
  clearFlags: () => AsyncStorage.multiRemove(FLAG_NAMES),
};
