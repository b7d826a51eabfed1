import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
} from 'react-native-android-widget';

import type { Services } from '../services/types';
import { loadQuoteWidget } from './loadQuoteWidget';
import { WidgetConfigurationRoot } from './WidgetConfigurationRoot';

/** Registers the background task that draws the widget, and the screen behind its Edit action. */
export function registerAndroidWidget(services: Services): void {
  registerWidgetTaskHandler(async ({ widgetAction, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    renderWidget(await loadQuoteWidget(services.clock));
  });
  registerWidgetConfigurationScreen(({ setResult }) => (
    <WidgetConfigurationRoot services={services} setResult={setResult} />
  ));
}
