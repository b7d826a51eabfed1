import type { LinkingOptions } from '@react-navigation/native';

import type { StackParamList } from './routes';

/** The widgets open `footing://quote`. */
export const LINKING: LinkingOptions<StackParamList> = {
  prefixes: ['footing://'],
  config: { initialRouteName: 'Tabs', screens: { Quote: 'quote' } },
};
