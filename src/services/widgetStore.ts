import { ExtensionStorage } from '@bacons/apple-targets';
import { requestWidgetUpdate } from 'react-native-android-widget';

import { loadQuoteWidget } from '../widget/loadQuoteWidget';
import { deleteStoredState, writeStoredState } from '../widget/stateStorage';
import { androidName, appGroup } from '../widget/widgetIds.json';
import type { Clock, WidgetStore } from './types';

export function createAndroidWidgetStore(clock: Clock): WidgetStore {
  // This includes a widget that is being added: Android binds it before configuring it.
  async function redrawWidgets(): Promise<void> {
    const widget = await loadQuoteWidget(clock);
    await requestWidgetUpdate({
      widgetName: androidName,
      renderWidget: () => widget,
    });
  }

  return {
    async writeState(state) {
      await writeStoredState(state);
      await redrawWidgets();
    },
    async clearState() {
      await deleteStoredState();
      await redrawWidgets();
    },
  };
}

/** Writes the App Group defaults that `targets/widget/QuoteProvider.swift` reads. */
export function createIosWidgetStore(): WidgetStore {
  const storage = new ExtensionStorage(appGroup);
  return {
    async writeState({ opacity, quoteOffset }) {
      storage.set('opacity', opacity);
      storage.set('quoteOffset', quoteOffset);
      ExtensionStorage.reloadWidget();
    },
    async clearState() {
      storage.remove('opacity');
      storage.remove('quoteOffset');
      ExtensionStorage.reloadWidget();
    },
  };
}
