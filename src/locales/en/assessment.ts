export const assessment = {
  overline: 'Over the last two weeks',
  instruction: 'Go with your first answer. You can go back and change it.',
  announcement: '{{position}} of {{total}}. {{text}}',
  ratings: {
    notAtAll: 'Not at all like me',
    aLittle: 'A little like me',
    somewhat: 'Somewhat like me',
    mostly: 'Mostly like me',
    veryMuch: 'Very much like me',
  },
  submit: 'See results',
  saveFailed: 'That didn’t save. Your answers are still here.',
  results: {
    overline: 'Your assessment',
    title: 'Where you stand',
    strengths: 'Strengths',
    growthAreas: 'Room to grow',
    facetScore: '{{name}} {{score}}',
    chartSummary: 'Radar chart of your scores out of 100. {{scores}}.',
    previousResult: 'Before: {{date}}',
    startPath: 'Start this path',
    continuePath: 'Continue this path',
    pathFinished: 'You have finished this path.',
    newPath: 'New path',
    revisitPath: 'Revisit',
    note: 'This is a self-reflection, not a test or a diagnosis. It shows how you saw yourself over two weeks, and that can change.',
  },
  recommendation: {
    overline: 'Recommended for you',
    reason: '{{name}} was your lowest score, and this path works on it.',
    tie_one:
      'That score was a tie, so the {{shortTitle}} path would suit you just as well.',
    tie_other:
      'That score was a tie, so {{count}} other paths would suit you just as well.',
  },
  facets: {
    title: 'What your scores mean',
    betterDays: 'Better days: ',
    harderDays: 'Harder days: ',
    change: { up: 'Up {{amount}}', down: 'Down {{amount}}', none: 'No change' },
  },
} as const;
