import type { DistortionId } from '../domain/distortion';
import type { Mood } from '../domain/moodEntry';
import type { PathId } from '../domain/path';
import type { AccentName } from './colors';

export const PATH_ACCENTS: Record<PathId, AccentName> = {
  anger: 'orange',
  discipline: 'gold',
  anxiety: 'teal',
  confidence: 'violet',
  direction: 'blue',
};

export const DISTORTION_ACCENTS: Record<DistortionId, AccentName> = {
  'all-or-nothing': 'blue',
  overgeneralisation: 'teal',
  'mental-filter': 'violet',
  'discounting-the-positive': 'gold',
  'jumping-to-conclusions': 'orange',
  'magnification-minimisation': 'blue',
  'emotional-reasoning': 'teal',
  'should-statements': 'violet',
  labelling: 'gold',
  personalisation: 'orange',
};

// Red signals an error, so no mood uses it.
export const MOOD_ACCENTS: Record<Mood, AccentName> = {
  1: 'violet',
  2: 'blue',
  3: 'neutral',
  4: 'teal',
  5: 'gold',
};
