export const settings = {
  title: 'Settings',
  appearance: {
    title: 'Appearance',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  haptics: { title: 'Haptics', subtitle: 'On choices and saves' },
  widget: {
    title: 'Quote widget',
    help: 'Widget help',
    helpSubtitle: 'Add it to your home screen',
    opacity: 'Widget opacity',
  },
  data: {
    title: 'Your data',
    restore: 'Restore from an export',
    footnote:
      'Nothing is backed up to the cloud. Export now and then. The lock doesn’t protect the file, so keep it somewhere private.',
  },
  information: {
    title: 'Help and about',
    help: 'Help',
    helpSubtitle: 'Someone to talk to, right now',
    disclaimer: 'Disclaimer',
    about: 'About',
  },
} as const;
