const { appGroup } = require('../../src/widget/widgetIds.json');

/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'widget',
  name: 'FootingWidget',
  displayName: 'Footing',
  bundleIdentifier: '.widget',
  // `containerBackground` needs iOS 17.
  deploymentTarget: '17.0',
  entitlements: { 'com.apple.security.application-groups': [appGroup] },
  // `npm run test:native` compares these with `WIDGET_COLORS`.
  colors: {
    $widgetBackground: '#0D1016',
    quoteText: '#FFFFFF',
    $accent: '#FFD98A',
    backdropStart: '#1F2A6B',
    backdropEnd: '#7A4A8F',
  },
};
