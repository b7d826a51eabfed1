export const widget = {
  previewLabel:
    'The widget with its background at {{opacity}}%. It reads: {{text}}',
  opacity: {
    overline: 'Home screen',
    title: 'Quote widget',
    label: 'Background',
    accessibilityLabel: 'Background opacity',
    value: '{{opacity}}%',
    minimum: 'Nearly clear',
    maximum: 'Solid',
    hint: {
      android:
        'This applies to every Footing widget. On a pale or busy wallpaper, more background is easier to read.',
      ios: 'This applies to every Footing widget. iOS shows no wallpaper through a widget, so the card fades to dusk colours instead.',
    },
    saved: 'Widget background saved',
    saveFailed: 'That didn’t save. Your setting is still here.',
  },
  help: {
    title: 'Widget help',
    introduction:
      'The widget shows the quote of the day, and never anything you write. Tap it to open the quote in Footing.',
    stepsTitle: 'Add the widget',
    notesTitle: 'Good to know',
    topics: {
      hold: {
        title: '1. Touch and hold',
        android:
          'Keep a finger on an empty part of your home screen until a menu appears.',
        ios: 'Keep a finger on an empty part of your Home Screen until the icons move.',
      },
      find: {
        title: '2. Find Footing',
        android: 'Tap Widgets, then look for Footing.',
        ios: 'Tap Edit, then Add Widget, and search for Footing. On iOS 17, tap the plus sign instead.',
      },
      add: {
        title: '3. Put it in place',
        android:
          'Touch and hold Quote of the day and drag it out. Pull its edges to resize it.',
        ios: 'Choose the small or medium size, then tap Add Widget.',
      },
      refresh: {
        title: 'A new quote each day',
        android:
          'It changes soon after midnight. Battery saving can delay that, and opening Footing brings it up to date.',
        ios: 'It changes at midnight. If you have changed time zone, opening Footing brings it up to date.',
      },
      background: {
        title: 'The background',
        android:
          'Use the button below. On Android 12 or later, you can also touch and hold the widget, then tap Edit or the pencil.',
        ios: 'Use the button below. iOS shows no wallpaper through a widget, and a tinted or clear Home Screen replaces the background with its own.',
      },
      troubleshooting: {
        title: 'If it isn’t in the list',
        android:
          'Restart your phone and look again. Widgets may not be offered for apps in a work profile or private space.',
        ios: 'The widget needs iOS 17 or later. If you have that, restart your phone and look again.',
      },
    },
    changeBackground: 'Change the background',
  },
} as const;
