export const data = {
  export: {
    title: 'Export data',
    subtitle: 'Your only backup. Anyone who has the file can read it.',
    preparing: 'Preparing your file',
    failed: 'Could not export',
  },
  deleteAll: {
    title: 'Delete all data',
    confirmTitle: 'Delete everything?',
    confirmMessage:
      'Your journal, thought records, check-ins and progress will be removed from this phone. There is no cloud copy.',
    keyword: 'DELETE',
    keywordLabel: 'Type {{keyword}} to confirm',
    failed: 'That didn’t finish. Some of your data may still be on this phone.',
  },
  restore: {
    overline: 'From an export',
    title: 'Restore your data',
    chooseFile: {
      intro: 'Choose a file',
      refused: 'Choose another file',
      preview: 'Change file',
    },
    pickFailed: 'That file didn’t open. Nothing has changed.',
    confirm: 'Restore',
    failed: 'That didn’t restore. Nothing has changed.',
    finishFailed: 'Your data is restored, but Home didn’t open.',
  },
  intro: {
    file: {
      title: 'Find your file',
      message: 'Its name starts with “footing-export”.',
    },
    preview: {
      title: 'See what it holds',
      message: 'Nothing changes until you tap Restore.',
    },
    merge: {
      title: 'Keep what is here',
      message:
        'Nothing is deleted. If an entry is in both places, the newer version stays.',
    },
  },
  preview: {
    overline: 'Ready to restore',
    title: 'In this file',
    exportedAt: 'Exported {{date}} at {{time}}',
    count: '{{count, number}}',
    countLabel: '{{label}}: {{count, number}}',
    mergeNote:
      'These join what is on this phone, and nothing is removed. Entries you deleted after this export will come back.',
    emptyTitle: 'No entries',
    emptyMessage:
      'Nothing had been saved when this export was made. You may have a later one.',
  },
  restored: {
    title: 'Your data is restored',
    message:
      'Your streak and progress are up to date. Your reminder, lock and appearance settings are as you left them.',
  },
  refusal: {
    unchanged: 'Nothing on this phone has changed.',
    tooLarge: {
      title: 'This file is too large',
      message:
        'A Footing export is never over {{maxMegabytes}} MB. Check that you chose the right file.',
    },
    notText: {
      title: 'This file isn’t readable text',
      message:
        'It may be a photo, a ZIP, or an export that another program saved in a format other than UTF-8. Choose the original export, unzipped.',
    },
    empty: {
      title: 'This file is empty',
      message:
        'It may not have finished copying or downloading. Try another copy of it.',
    },
    malformed: {
      title: 'This file is cut off or damaged',
      message:
        'It may not have finished copying or downloading. Try another copy of it.',
    },
    notExport: {
      title: 'This isn’t a Footing export',
      message:
        'It may come from another app. Look for a file whose name starts with “footing-export”.',
    },
    newerVersion: {
      title: 'This file is from a newer Footing',
      message: 'Update the app, then choose the file again.',
    },
    invalidValue: {
      title: 'Part of this file can’t be used',
      message:
        'Footing restores a file whole or not at all. Try another copy, or fix the part below.',
    },
  },
  invalidValue: {
    location: 'Where',
    field: 'Field',
    problem: 'Problem',
    datedRecord: '{{record}}, from {{date}}',
  },
  problems: {
    missing: 'Missing or empty',
    tooLong: 'Too long',
    duplicate: 'The same as an earlier one in the file',
    invalid: 'Not a value that Footing accepts',
  },
  sections: {
    schemaVersion: 'File version',
    exportedAt: 'Export date',
    settings: 'Settings',
    widgetConfig: 'Widget settings',
    journalEntries: 'Journal entries',
    thoughtRecords: 'Thought records',
    moodEntries: 'Check-ins',
    sessionCompletions: 'Finished sessions',
    assessmentResults: 'Assessments',
    practiceAttempts: 'Practice answers',
    favouriteQuotes: 'Favourite quotes',
    sessionDrafts: 'Unfinished sessions',
    editorDrafts: 'Unsaved entries',
  },
  records: {
    journalEntries: 'Journal entry {{position, number}}',
    thoughtRecords: 'Thought record {{position, number}}',
    moodEntries: 'Check-in {{position, number}}',
    sessionCompletions: 'Finished session {{position, number}}',
    assessmentResults: 'Assessment {{position, number}}',
    practiceAttempts: 'Practice answer {{position, number}}',
    favouriteQuotes: 'Favourite quote {{position, number}}',
    sessionDrafts: 'Unfinished session {{position, number}}',
    editorDrafts: 'Unsaved entry {{position, number}}',
  },
  fields: {
    activePathId: 'Active path',
    answeredAt: 'Time answered',
    answerId: 'Answer',
    answers: 'Answers',
    appearance: 'Appearance',
    at: 'Time',
    automaticThought: 'Automatic thought',
    balancedThought: 'Balanced thought',
    body: 'Text',
    completedAt: 'Time finished',
    createdAt: 'Time created',
    disclaimerAcceptedAt: 'Time the disclaimer was accepted',
    distortionIds: 'Distortions',
    editorType: 'Kind of entry',
    emotions: 'Emotions',
    evidenceAgainst: 'Evidence against',
    evidenceFor: 'Evidence for',
    facetScores: 'Scores',
    form: 'Contents',
    hapticsEnabled: 'Haptics',
    helpRegion: 'Help region',
    id: 'ID',
    isCorrect: 'Result',
    itemId: 'Question',
    localDate: 'Date',
    lockEnabled: 'Lock',
    mood: 'Mood',
    note: 'Note',
    opacity: 'Opacity',
    prompt: 'Prompt',
    quoteId: 'Quote',
    quoteOffset: 'Quote order',
    recommendedPathId: 'Recommended path',
    recordId: 'ID',
    reminderEnabled: 'Reminder',
    reminderTime: 'Reminder time',
    savedAt: 'Time saved',
    sessionId: 'Session',
    situation: 'Situation',
    status: 'Status',
    stepIndex: 'Step',
    tags: 'Tags',
    takenAt: 'Time taken',
    title: 'Title',
    updatedAt: 'Time last changed',
  },
} as const;
