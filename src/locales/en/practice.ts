export const practice = {
  hero: {
    title: 'Spot the distortion',
    subtitle: 'Five thoughts, two minutes',
    action: 'Practise',
  },
  question: 'Which fits this thought best?',
  instruction: 'Choose the closest fit.',
  undistorted: 'It’s a fair thought',
  option: {
    correct: '{{label}}, the right answer',
    incorrect: '{{label}}, not this one',
  },
  feedback: {
    correct: 'That’s the one',
    distorted: 'A closer fit: {{name}}',
    undistorted: 'This one is a fair thought',
    difference: 'Telling them apart',
  },
  next: 'Next thought',
  finish: 'See how you did',
  saveFailed: 'That answer didn’t save.',
  summary: {
    spotted: 'spotted',
    score: '{{correctCount}} of {{total}} spotted',
    titles: {
      all: 'A clean round',
      most: 'Well spotted',
      few: 'These take practice',
    },
    noneMissed: 'The next step is to catch one in your own thinking.',
    missed_one: 'The one you missed will come round again.',
    missed_other: 'The ones you missed will come round again.',
    review: 'Worth another look',
    distortedReview: '{{summary}}. Ask yourself: {{question}}',
    undistortedReview:
      'You chose this for a fair thought. Its page explains when such a thought is true.',
    restart: 'Five more',
  },
  progress: {
    overline: 'Your practice',
    failed: 'Your practice record didn’t load.',
    notStarted: '{{total}} thoughts to try',
    mastered: '{{masteredCount}} of {{total}} thoughts spotted',
    missed: '{{count}} to come round again',
  },
} as const;
