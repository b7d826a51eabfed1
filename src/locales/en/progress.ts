export const progress = {
  overline: 'Your patterns',
  title: 'Progress',
  newCheckIn: 'New check-in',
  sections: { activity: 'Activity', mood: 'Mood' },
  noValue: '–',
  streak: {
    current: 'day streak',
    best: 'best streak',
    recent: 'of last {{dayCount}} days',
    recentShort: 'of last {{dayCount}}',
  },
  calendar: {
    summary_one: 'Streak calendar, {{range}}. 1 active day.',
    summary_other: 'Streak calendar, {{range}}. {{count}} active days.',
    range: '{{start}} to {{end}}',
    earlier: 'Earlier weeks',
    later: 'Later weeks',
    inactiveDay: 'Nothing logged',
    inactiveToday: 'Nothing logged yet',
    empty:
      'A session, thought record, journal entry or check-in fills in the day.',
  },
  kinds: {
    session_one: '1 session',
    session_other: '{{count, number}} sessions',
    thought_one: '1 thought record',
    thought_other: '{{count, number}} thought records',
    journal_one: '1 journal entry',
    journal_other: '{{count, number}} journal entries',
    mood_one: '1 check-in',
    mood_other: '{{count, number}} check-ins',
  },
  sessions: {
    title: 'Sessions',
    total: '{{completedCount}} of {{total}} done',
    fraction: '{{completedCount}} of {{total}}',
    summary: '{{path}}: {{completedCount}} of {{total}} sessions',
    empty: 'None finished yet. Open a path to begin.',
  },
  thoughts: {
    title: 'Thought records',
    complete: 'complete',
    drafts_one: 'draft',
    drafts_other: 'drafts',
    intensityChange: 'intensity change',
    decrease: '−{{amount}}',
    increase: '+{{amount}}',
    intensityMeaning:
      'How far your feelings moved from before a record to after it, on average, out of 100.',
    notRerated:
      'Rate a feeling again at the end of a record to see how far it moves.',
    topDistortions: 'Most frequent distortions',
    distortionCount_one: '{{name}}: 1 record',
    distortionCount_other: '{{name}}: {{count, number}} records',
    empty:
      'Work through a thought, and you’ll see how far the feeling moves and which distortions come up most.',
    write: 'Write a record',
  },
  assessments: {
    title: 'Assessments',
    recommended: 'Recommended: {{path}}',
    retake: 'Retake',
    showAll: 'See all {{count, number}}',
    empty:
      'Rate 24 statements to see where you stand. Retake it later to see what has moved.',
    take: 'Take assessment',
  },
} as const;
