import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { AndroidWidget } from 'react-native-android-widget/lib/commonjs/AndroidWidget';

import { createAndroidWidgetStore } from '../../src/services/widgetStore';
import { registerAndroidWidget } from '../../src/widget/registerAndroidWidget';
import { renderApp } from './renderApp';
import { settleApp } from './settleApp';

// Only the library's native module is replaced.
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {},
}));

const WIDGET_INFOS = [1, 2].map(widgetId => ({
  widgetName: 'QuoteWidget',
  widgetId,
}));

function listTextProps({ type, props, children }) {
  return type === 'TextWidget' ? [props] : children.flatMap(listTextProps);
}

/** Stands in for an Android launcher that shows two Footing widgets. */
export function createLauncher(services) {
  const treesByWidgetId = new Map();
  const configurationResults = [];
  Object.assign(AndroidWidget, {
    getWidgetInfo: async name =>
      WIDGET_INFOS.filter(info => info.widgetName === name),
    drawWidgetById: ({ light }, _name, id) => treesByWidgetId.set(id, light),
    finishWidgetConfiguration: (_id, result) =>
      configurationResults.push(result),
  });

  const registerTask = jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation();
  const registerComponent = jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation();
  registerAndroidWidget(services);
  const [, getTask] = registerTask.mock.lastCall;
  const [, getComponent] = registerComponent.mock.lastCall;

  return {
    configurationResults,
    /** Runs the registered task handler for the first widget. */
    runTask: (widgetAction = 'WIDGET_UPDATE') =>
      getTask()({ ...WIDGET_INFOS[0], widgetAction }),
    /** Mounts the root behind the first widget's Edit action, which becomes `screen`. */
    async openConfiguration() {
      const ConfigurationRoot = getComponent();
      render(<ConfigurationRoot widgetInfo={WIDGET_INFOS[0]} />);
      await settleApp();
    },
    /** Returns the props last sent to the native views. Their colours are `#AARRGGBB`. */
    getWidget(widgetId = 1) {
      const tree = treesByWidgetId.get(widgetId);
      const [quote, author, source] = listTextProps(tree);
      return { card: tree.props, quote, author, source };
    },
  };
}

/** Mounts the app in London with the real Android widget store, then adds a widget. */
export async function renderAppWithLauncher(options = {}) {
  const clock = {
    getNow: () => new Date(),
    getTimeZone: () => 'Europe/London',
  };
  const widgetStore = createAndroidWidgetStore(clock);
  const app = await renderApp({ ...options, services: { clock, widgetStore } });
  const launcher = createLauncher(app);
  await launcher.runTask('WIDGET_ADDED');
  return { ...app, launcher };
}

export async function dragOpacitySlider(opacity) {
  fireEvent(
    screen.getByLabelText('Background opacity'),
    'valueChange',
    opacity
  );
  await settleApp();
}
