export const journal = {
  overline: 'Only on this phone',
  title: 'Journal',
  newEntry: 'New entry',
  search: 'Search your journal',
  prompt: {
    overline: 'Today’s prompt',
    write: 'Write about this',
    add: 'Use today’s prompt',
    swap: 'Another prompt',
    remove: 'Write without a prompt',
  },
  empty: {
    title: 'A page nobody else reads',
    message:
      'Two lines are enough. Say what happened today and what you made of it.',
    action: 'Write your first entry',
  },
  editor: {
    titleLabel: 'Title (optional)',
    bodyLabel: 'Entry',
    bodyPlaceholder: 'What’s on your mind?',
    bodyRequired: 'Write something before you save.',
    titleError: 'Title: {{message}}',
    save: 'Save',
    saved: 'Entry saved',
    delete: 'Delete entry',
    deleteTitle: 'Delete this entry?',
    deleted: 'Entry deleted',
  },
} as const;
