export const reminders = {
  title: { onboarding: 'A daily reminder?', settings: 'Daily reminder' },
  subtitle: 'Skipped once you check in',
  around: 'Around {{time}}',
  timeLabel: 'Reminder time',
  denied: 'Notifications are off in system settings',
  openSettings: 'Open settings',
  channelName: 'Daily reminder',
} as const;
