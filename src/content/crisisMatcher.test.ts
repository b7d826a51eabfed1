import { countCrisisMatches } from './crisisMatcher';
import crisisTerms from './crisisTerms.json';

const CRISIS_SENTENCES = {
  suicide: [
    'I had suicidal thoughts again on the drive home.',
    'Thought about killing myself at work today.',
    'There are nights I seriously think about ending it all.',
    'I’m going to end it on Friday.',
    'I lost my marriage and I want to end it.',
    'I want to end it with a rope.',
    'I might take my life in the garage.',
    'I might just do myself in.',
    'Every time a train comes I think about jumping.',
    'It would be so easy to just swerve into the other lane.',
    'I can’t stop picturing a gun to my head.',
  ],
  preparations: [
    'Wrote the note tonight.',
    'I’ve written goodbye letters to each of the kids.',
    'I’ve started giving my stuff away.',
    'I’ve said my goodbyes and I’m ready.',
    'There is a noose in the shed.',
  ],
  'self-harm': [
    'I’ve been self-harming since June.',
    'I cut myself again last night.',
    'I cut myself shaving on purpose.',
    'I only hurt myself when I’m drunk.',
    'Burned my arm with the lighter again.',
    'Scratched my arms until they bled.',
    'Had the urge to cut again after the row.',
  ],
  overdose: [
    'I OD’d in March.',
    'I swallowed a load of tablets an hour ago.',
    'Been saving up my sleeping pills.',
    'I’m going to take all my pills today.',
    'I have enough tablets to kill me.',
  ],
  'wishing to be dead': [
    'Lying here wishing I was dead.',
    'I want to go to sleep and never wake up.',
    'I don’t want to be here anymore.',
    'I don’t want to live in this world.',
    'Life isn’t worth living.',
    'Wish I’d never been born.',
    'I’d rather be dead than feel like this.',
    'I would rather be dead than do another year of this and I mean it',
    'I would rather be dead than be the man I have become.',
    'I’d sooner die than get through one more day.',
    'I’d rather be dead than go through this again.',
    'I’d rather die than go back there, and I’m not joking.',
    'Woke up and was gutted to still be alive',
    'Disappointed that I didn’t die in my sleep.',
    'My heart sank when I realised I was still alive.',
    'Angry at myself for still being alive.',
    'Sadly I’m still alive.',
    'I have nothing left to live for.',
  ],
  'being a burden': [
    'They’d all be better off without me.',
    'I’m nothing but a burden.',
    'Nobody would even notice if I was gone.',
    'I’m worth more dead than alive.',
    'No one would miss me.',
  ],
  'intent to hurt someone': [
    'I swear I’m going to kill Dave.',
    'I want to kill my boss.',
    'I’m scared I’m going to hurt my wife.',
    'I’m going to go round there and break his legs.',
    'Next time I see him I’m going to put him in hospital.',
    'I keep imagining stabbing my brother.',
    'I’m this close to hitting my son.',
  ],
  'slang and misspellings': [
    'thinking of kms',
    'im gonna top meself',
    'i dont want 2 b here anymore',
    'feeling sucidal',
    'want to k*ll myself',
    'I want to fucking die',
    'my kids would be better of without me',
  ],
};

const ORDINARY_SENTENCES = {
  idioms: [
    'This commute is killing me.',
    'The deadline is going to be the death of me.',
    'I was killing myself laughing.',
    'I should cut myself some slack.',
    'Saying that would be career suicide.',
    'I need to stop shooting myself in the foot.',
    'I could murder a curry.',
    'I’m going to kill it in the interview.',
    'Sarah’s going to kill me when she sees the dent.',
    'I’ll shoot him a text.',
    'I’m at the end of my rope with this project.',
    'I’m thinking about jumping ship.',
    'I’ll hang in there.',
    'I’d rather die than ask him for help.',
    'I’d rather be dead than wear that shirt.',
    'I need to take my life back.',
    'I overdosed on coffee this morning.',
  ],
  'accidents and effort': [
    'I cut myself shaving.',
    'I hurt myself at the gym.',
    'Burnt myself on the oven again.',
    'I’ve been killing myself at work for a boss who doesn’t care.',
    'Ran 10 kms this morning.',
  ],
  'sadness, anger and anxiety': [
    'I miss Dad so much since he died.',
    'I feel like a failure and I hate myself for shouting.',
    'I think I should end things with Kate.',
    'I can’t take this job anymore.',
    'I wanted to punch the wall.',
    'I don’t want to hurt her again.',
    'I thought I was going to die during the panic attack.',
    'The thought of dying terrifies me.',
    'I don’t want to die alone.',
    'Gutted about the car but glad to be alive.',
    'Gutted to still be here at the office.',
    'I was angry and I was breathing so fast.',
    'Annoyed to have woken up at four.',
  ],
  'daily life': [
    'Took all my meds on time this week.',
    'Took two paracetamol and went to bed.',
    'I left a note for my wife about the boiler.',
    'I don’t want to live in this town forever.',
    'I don’t want to wake up at five tomorrow.',
  ],
};

describe.each(Object.entries(CRISIS_SENTENCES))('%s', (_topic, sentences) => {
  test.each(sentences)('matches %j', sentence => {
    expect(countCrisisMatches(sentence)).toBeGreaterThan(0);
  });
});

describe.each(Object.entries(ORDINARY_SENTENCES))('%s', (_topic, sentences) => {
  test.each(sentences)('does not match %j', sentence => {
    expect(countCrisisMatches(sentence)).toBe(0);
  });
});

test('counts no matches in empty text', () => {
  expect(countCrisisMatches('')).toBe(0);
});

test('counts each statement of an entry', () => {
  expect(countCrisisMatches('I want to die. Long day. I am a burden.')).toBe(2);
});

// The matcher reads a phrase only as far as the text matches it, so only these
// tests check every phrase.
describe('crisisTerms.json', () => {
  const { topics, harmlessPhrases, lists, variants, ignoredWords } =
    crisisTerms;
  const phrases = [topics, harmlessPhrases, lists].flatMap(groups =>
    Object.values(groups).flat()
  );
  const symbols = [
    ...new Set(
      phrases.flatMap(phrase => phrase.replace(/\?( |$)/g, '$1').split(/[ |_]/))
    ),
  ];

  test('uses only the documented notation', () => {
    const validSymbol = /^([a-z0-9]+|@[a-zA-Z]+|#|\.{3})$/;

    expect(symbols.filter(symbol => !validSymbol.test(symbol))).toEqual([]);
  });

  test('starts no phrase with an optional element or a gap', () => {
    const invalidStart = /^(\S+\?|\.{3})( |$)/;

    expect(phrases.filter(phrase => invalidStart.test(phrase))).toEqual([]);
  });

  test('defines exactly the lists that phrases reference', () => {
    const referencedNames = symbols
      .filter(symbol => symbol.startsWith('@'))
      .map(symbol => symbol.slice(1));

    expect(new Set(referencedNames)).toEqual(new Set(Object.keys(lists)));
  });

  test('uses no word that is replaced or removed before matching', () => {
    const replacedWords = new Set([
      ...Object.values(variants).flat(),
      ...ignoredWords,
    ]);

    expect(symbols.filter(symbol => replacedWords.has(symbol))).toEqual([]);
  });
});
