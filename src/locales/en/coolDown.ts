export const coolDown = {
  overline: 'Cool down',
  title: 'Slow the body first',
  instructions: 'In through the nose for four.\nOut, unhurried, for six.',
  continue: 'Continue',
  choice: {
    title: 'What would help now?',
    message:
      'If a thought is still going round, put it on the page and test it. If you are still wound up, take another minute. Any reply you were about to send can wait.',
    write: 'Write the thought down',
    again: 'Breathe again',
    stop: 'Stop here',
  },
} as const;
