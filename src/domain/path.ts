import type { DistortionId } from './distortion';

export const PATH_IDS = [
  'anger',
  'discipline',
  'anxiety',
  'confidence',
  'direction',
] as const;

export type PathId = (typeof PATH_IDS)[number];

export interface TextStep {
  id: string;
  type: 'text';
  title: string;
  body: string;
  quoteId?: number;
  hasHelpLink?: boolean;
}

export interface PromptStep {
  id: string;
  type: 'prompt';
  body: string;
  hint: string;
  earlierAnswers?: { sessionId: string; stepId: string }[];
}

export interface BreathingStep {
  id: string;
  type: 'breathing';
  title: string;
  body: string;
  seconds: number;
}

export interface ThoughtRecordStep {
  id: string;
  type: 'thoughtRecord';
  title: string;
  body: string;
  distortionId?: DistortionId;
}

export type SessionStep =
  TextStep | PromptStep | BreathingStep | ThoughtRecordStep;

export interface Session {
  id: string;
  pathId: PathId;
  order: number;
  title: string;
  minutes: number;
  task: string;
  /** The prompt whose answer the closing screen shows. */
  takeawayStepId: string;
  steps: SessionStep[];
}

export interface Path {
  id: PathId;
  /** A word joiner (U+2060) follows any hyphen, so that no line breaks there. */
  title: string;
  shortTitle: string;
  theme: string;
  description: string;
  order: number;
  sessions: Session[];
}
