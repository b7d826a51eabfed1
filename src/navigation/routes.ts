import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DistortionId } from '../domain/distortion';
import type { PathId } from '../domain/path';

export type TabParamList = {
  Home: undefined;
  Paths: undefined;
  Thoughts: { section: 'records' | 'distortions' } | undefined;
  Journal: undefined;
  Progress: { section: 'activity' | 'mood' } | undefined;
};

export type StackParamList = {
  Disclaimer: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Assessment: undefined;
  Results: { resultId: string };
  AssessmentHistory: undefined;
  PathDetail: { pathId: PathId };
  SessionPlayer: { sessionId: string };
  SessionComplete: { sessionId: string };
  SessionAnswers: { sessionId: string };
  CoolDown: undefined;
  Distortion: { distortionId: DistortionId };
  BalancedThoughts: { distortionId: DistortionId };
  Practice: { distortionId: DistortionId } | undefined;
  ThoughtRecordEditor:
    | {
        /** A record, an unsaved draft, or an unused id for a new record. */
        recordId?: string;
        distortionId?: DistortionId | undefined;
        /** Saving returns to the session step instead of opening the record. */
        isSessionStep?: boolean;
      }
    | undefined;
  ThoughtRecordDetail: { recordId: string };
  JournalEditor: { recordId?: string; prompt?: string } | undefined;
  Quote: undefined;
  Favourites: undefined;
  Help: undefined;
  Settings: undefined;
  WidgetOpacity: undefined;
  WidgetHelp: undefined;
  Restore: undefined;
  DisclaimerText: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    StackScreenProps<'Tabs'>
  >;

declare global {
  namespace ReactNavigation {
    // Declaration merging types `useNavigation`.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}
