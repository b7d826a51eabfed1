import type { WidgetStore } from './types';

// TODO: placeholder.
export const widgetStore = {} as WidgetStore;
