export const lock = {
  title: 'Footing is locked',
  message: 'It opens the same way as your phone.',
  unlock: 'Unlock',
  unlockPrompt: 'Unlock Footing',
  unlockFailed:
    'Your phone couldn’t confirm it’s you. If that keeps happening, turn off your phone’s passcode and Footing will open without it.',
  openedWithoutPasscode: 'Unlocked, as this phone has no passcode',
  setting: {
    title: 'Lock Footing',
    subtitle: 'After a minute away',
    androidSubtitle: 'After a minute away. Also blocks screenshots.',
    prompt: 'Turn on the lock',
    unavailable:
      'This phone has no passcode. Set one in system settings, then turn on the lock.',
    failed: 'Your phone couldn’t confirm it’s you, so the lock is still off.',
  },
} as const;
