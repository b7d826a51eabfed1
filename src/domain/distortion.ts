import type { LocalDate } from './localDate';

export const DISTORTION_IDS = [
  'all-or-nothing',
  'overgeneralisation',
  'mental-filter',
  'discounting-the-positive',
  'jumping-to-conclusions',
  'magnification-minimisation',
  'emotional-reasoning',
  'should-statements',
  'labelling',
  'personalisation',
] as const;

export type DistortionId = (typeof DISTORTION_IDS)[number];

/** A thought whose distorted words are enclosed in square brackets. */
type MarkedThought = string;

export interface WorkedExample {
  area: string;
  situation: string;
  thought: MarkedThought;
  balancedThought: string;
}

export interface PracticeItem {
  id: string;
  situation: string;
  thought: MarkedThought;
  explanation: string;
  /** Other labels that fit the thought. They are never offered as wrong answers. */
  defensibleIds: DistortionId[];
}

export interface Distortion {
  id: DistortionId;
  name: string;
  summary: string;
  definition: string;
  example: MarkedThought;
  question: string;
  phrases: string[];
  whyTempting: string;
  cost: string;
  workedExamples: WorkedExample[];
  moreQuestions: string[];
  technique: { title: string; steps: string[] };
  whenTrue: string;
  confusedWith: { distortionId: DistortionId; difference: string };
  quoteId: number;
  sessionId: string;
  practiceItems: PracticeItem[];
}

/** Counts of thought records, in either status. */
export interface DistortionCounts {
  recordCount: number;
  countsById: Record<DistortionId, number>;
}

export interface BalancedThoughtListItem {
  /** The id of the thought record. */
  id: string;
  excerpt: string;
  localDate: LocalDate;
}
