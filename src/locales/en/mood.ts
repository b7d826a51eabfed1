export const mood = {
  question: 'How are you doing?',
  names: {
    rough: 'Rough',
    low: 'Low',
    okay: 'Okay',
    good: 'Good',
    great: 'Great',
  },
  checkIn: 'Check in',
  resumeDraft: 'Finish your unsaved check-in',
  editor: {
    editTitle: 'Your check-in',
    moodLabel: 'Your mood',
    moodRequired: 'Pick the face that comes closest.',
    tagsTitle: 'What’s behind it?',
    ownTagLabel: 'Your own tag',
    tagTooLong: 'Your tag is too long to save.',
    noteLabel: 'Note',
    noteTooLong: 'Your note is too long to save.',
    notePlaceholder: 'Add a note (optional)',
    save: 'Save check-in',
    saved: 'Check-in saved',
    delete: 'Delete check-in',
    deleteTitle: 'Delete this check-in?',
    deleted: 'Check-in deleted',
  },
  tooFewEntries: {
    title: 'Your mood over time',
    first: 'Check in three times and your chart appears here.',
    remaining_one: 'One more check-in and your chart appears here.',
    remaining_other:
      '{{count}} more check-ins and your chart appears\u00A0here.',
  },
  emptyRange: {
    title: 'No check-ins in the last\u00A0{{dayCount}}\u00A0days',
    message:
      'Your other check-ins are listed below. Add one whenever you like.',
  },
  range: {
    short: '{{dayCount}}d',
    long: 'Last {{dayCount}} days',
    spoken: '{{dayCount}}d, last {{dayCount}} days',
  },
  chart: {
    average: 'average of {{count, number}}',
    summary_one:
      'Mood chart, last {{dayCount}} days. 1 point, average {{mean}} out of 5.',
    summary_other:
      'Mood chart, last {{dayCount}} days. {{count, number}} points, average {{mean}} out of 5.',
    noSelection: 'No point selected',
    entryCount: 'check-ins',
    dailyMean: '{{mean}} average',
  },
  weekdays: {
    title: 'By weekday',
    lowest: '{{weekday}}s run lowest',
    average: '{{weekday}}: {{mean}} out of 5',
    noEntries: '{{weekday}}: no check-ins',
  },
  tags: {
    title: 'Most frequent tags',
    count_one: '{{tag}}: 1 check-in',
    count_other: '{{tag}}: {{count, number}} check-ins',
    empty:
      'Add a tag when you check in, and what comes up most will show here.',
  },
  history: { title: 'Check-ins', noMood: 'No mood picked' },
} as const;
