export const help = {
  title: 'Help, right now',
  emergency: {
    title: 'Emergency services',
    unlistedRegion:
      'Use your local number if you know it. In many countries, 112 works from a mobile.',
  },
  crisisLine: {
    overline: 'Someone to talk to',
    message:
      'You don’t need to be in crisis, or know what to say. “I’m not doing well” is enough to start.',
    unlistedName: 'A helpline near you',
    unlistedRegion:
      'findahelpline.com lists helplines by country. A doctor or your nearest hospital can also help.',
  },
  contact: { call: 'Call {{phoneNumber}}', text: 'Text {{phoneNumber}}' },
  contactFailed: {
    call: 'If the call didn’t start, dial this number from any phone.',
    text: 'If no message opened, text this number from any phone.',
  },
  tellSomeone: {
    title: 'Tell one person',
    message: 'Ask someone you trust to be with you',
  },
  region: {
    change: 'Change region',
    sheetTitle: 'Where are you?',
    unlisted: 'Somewhere else',
  },
} as const;
