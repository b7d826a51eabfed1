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
} as const;
