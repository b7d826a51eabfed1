export const common = {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  done: 'Done',
  delete: 'Delete',
  tryAgain: 'Try again',
  getHelp: 'Get help',
  loading: 'Loading',
  today: 'Today',
  yesterday: 'Yesterday',
  number: '{{value, number}}',
  position: '{{position}} of {{total}}',
  quoted: '“{{text}}”',
  tabs: {
    Home: 'Home',
    Paths: 'Paths',
    Thoughts: 'Thoughts',
    Journal: 'Journal',
    Progress: 'Progress',
  },
  readFailed: {
    title: 'That didn’t load',
    message: 'Nothing is lost. What you saved is still on this phone.',
    inline: 'That didn’t load.',
  },
  saveFailed: 'That didn’t save. What you wrote is still here.',
  changeFailed: 'That didn’t save. Nothing has changed.',
  deleteWarning: 'It will be removed from this phone. There is no cloud copy.',
  deleteFailed: 'That wasn’t deleted. Nothing has changed.',
  characterLimit: {
    counter: '{{length, number}} of {{limit, number}}',
    exceeded_one:
      '1 character over the {{limit, number}} limit. Shorten it to save.',
    exceeded_other:
      '{{count, number}} characters over the {{limit, number}} limit. Shorten it to save.',
  },
  search: {
    shortPlaceholder: 'Search',
    clear: 'Clear search',
    noResultsTitle: 'Nothing matches',
    noResultsMessage: 'Try fewer words, or only part of a word.',
    showAll: 'Show everything',
  },
  labelPicker: { addOwn: 'Your own', add: 'Add' },
  editorDraft: {
    unsaved: 'Unsaved',
    resumed: 'Picked up where you left off.',
    discard: 'Discard',
    confirm: 'Discard your changes?',
    confirmDiscard: 'Yes, discard',
    keep: 'Keep',
    autosaveFailed: 'Your latest changes aren’t stored yet.',
  },
  crisisCard: {
    title: 'That sounds like a lot to carry',
    message:
      'You can talk to someone right now. If you or anyone else is in danger, contact your local emergency services.',
    privacy: 'Nothing you write leaves this phone.',
    dismiss: 'Dismiss',
  },
  failure: {
    openFailed: {
      title: 'Footing couldn’t open your data',
      message:
        'Nothing has been changed or deleted. Check that your phone has some free storage, then try again.',
    },
    newerDatabase: {
      title: 'Update Footing to continue',
      message:
        'Your data was saved by a newer version of the app. It is untouched, and will open once you update.',
    },
    renderError: {
      title: 'Something went wrong',
      message: 'What you saved is still on this phone.',
    },
    emergency:
      'If you or anyone else is in danger, contact your local emergency services.',
  },
} as const;
