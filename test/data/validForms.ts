export const JOURNAL_FORM = {
  title: '',
  body: 'Walked to work.',
  prompt: null,
};

export const MOOD_FORM = { mood: 4, tags: ['Work'], pendingTag: '', note: '' };

export const THOUGHT_RECORD_FORM = {
  status: 'complete',
  situation: 'Dan rewrote my slides.',
  automaticThought: 'He thinks I’m useless.',
  emotions: [{ name: 'Angry', before: 80, after: null }],
  pendingEmotionName: '',
  distortionIds: [],
  evidenceFor: '',
  evidenceAgainst: '',
  balancedThought: 'He changed three slides out of twenty.',
};
