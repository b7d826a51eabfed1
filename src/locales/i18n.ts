import { createInstance, type i18n } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    resources: { en },
    defaultNS: 'common',
    initAsync: false,
    // React Native renders text literally, so HTML escaping would be visible.
    interpolation: { escapeValue: false },
  });
  return instance;
}
