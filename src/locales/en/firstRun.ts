export const firstRun = {
  appName: 'Footing',
  tagline: 'Think straight. Stand steady.',
  disclaimer: {
    title: 'Disclaimer',
    accept: 'I understand',
    acceptedOn: 'You accepted this on {{date}}.',
    privacy: {
      title: 'Yours alone',
      message: 'No account and no ads. What you write stays on this phone.',
    },
    selfHelp: {
      title: 'Self-help, not treatment',
      message:
        'Footing is not a substitute for professional medical or mental-health care.',
    },
    danger: {
      title: 'If you are in danger',
      message: 'Contact your local emergency services now.',
    },
  },
  onboarding: {
    overline: 'Getting started',
    title: 'Find your footing',
    assessmentTitle: '24 statements, three minutes',
    assessmentMessage:
      'See where you are strong, where there is room to grow, and which path suits you.',
    backupNote:
      'Nothing is backed up to the cloud. Export from Settings to keep a copy, or to move to a new phone.',
    restore: 'Restore from an export',
    takeAssessment: 'Take assessment',
    skip: 'Skip',
  },
} as const;
