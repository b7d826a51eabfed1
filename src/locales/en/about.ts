export const about = {
  title: 'About',
  appName: 'Footing',
  version: 'Version {{version}}',
  paidOnce:
    'You paid once, and all of it is yours. There is no subscription and nothing more to buy.',
  privacy: {
    title: 'How privacy works',
    storage: {
      title: 'It stays on this phone',
      body: 'What you write is kept in the app’s own storage. Footing doesn’t use the internet.',
    },
    account: {
      title: 'Nobody is watching',
      body: 'There is no account, advertising or tracking. We can’t see what you write or how you use the app.',
    },
    backup: {
      title: 'No cloud copy',
      body: 'Your entries are left out of cloud backups. Lose the phone or remove the app, and only an export brings them back.',
    },
  },
  content: {
    title: 'Where the words come from',
    lessons: {
      title: 'Sessions and exercises',
      body: 'They draw on cognitive behavioural therapy. An AI model wrote them, along with the assessment and the rest of the text, and no clinician has reviewed them.',
    },
    quotes: {
      title: 'Quotes',
      body: 'Each is a modern rendering of a real passage, cited to its section. An AI model wrote the renderings and checked them against translations published before 1930.',
    },
  },
  credits: {
    title: 'With thanks to',
    translators: {
      title: 'The translators',
      body: 'George Long, Aubrey Stewart, Richard M. Gummere, F. H. Peters, James Legge, F. Max Müller, C. D. Yonge, Walter Miller, H. R. James, R. D. Hicks, Harold North Fowler, William Dillingham, Matthew Morgan, William W. Goodwin, Charles Cotton, W. C. Hazlitt, W. F. Trotter, R. H. M. Elwes, J. W. Willis Bund, J. Hain Friswell, Joseph Jacobs, T. Bailey Saunders, Anthony M. Ludovici, Thomas Common, Helen Zimmern and Lionel Giles.',
    },
    transcribers: {
      title: 'The transcribers',
      body: 'Project Gutenberg volunteers (via GITenberg), Standard Ebooks, the Perseus Digital Library at Tufts University (CC BY-SA 4.0), Wikisource contributors with corrections by vim-voom, and the Internet Sacred Text Archive.',
    },
  },
  licences: {
    title: 'Fonts and icons',
    fraunces: {
      title: 'Fraunces',
      body: '© 2020 The Fraunces Project Authors\nSIL Open Font License 1.1, at openfontlicense.org',
    },
    figtree: {
      title: 'Figtree',
      body: '© 2022 The Figtree Project Authors\nSIL Open Font License 1.1, at openfontlicense.org',
    },
    ionicons: { title: 'Ionicons', body: '© 2015-present Ionic\nMIT License' },
  },
} as const;
