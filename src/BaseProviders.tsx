import { useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createI18n } from './locales/i18n';
import { useBundledFonts } from './theme/fonts';

/** What every React root needs: the app, and the Android widget's configuration screen. */
export function BaseProviders({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [i18n] = useState(createI18n);
  const areFontsReady = useBundledFonts();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            {areFontsReady && children}
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
