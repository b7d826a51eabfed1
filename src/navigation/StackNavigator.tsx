import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { AssessmentScreen } from '../screens/assessment/AssessmentScreen';
import { ResultsScreen } from '../screens/assessment/ResultsScreen';
import { CoolDownScreen } from '../screens/coolDown/CoolDownScreen';
import { RestoreScreen } from '../screens/data/RestoreScreen';
import { BalancedThoughtsScreen } from '../screens/distortions/BalancedThoughtsScreen';
import { DistortionScreen } from '../screens/distortions/DistortionScreen';
import { DisclaimerScreen } from '../screens/firstRun/DisclaimerScreen';
import { DisclaimerTextScreen } from '../screens/firstRun/DisclaimerTextScreen';
import { OnboardingScreen } from '../screens/firstRun/OnboardingScreen';
import { HelpScreen } from '../screens/help/HelpScreen';
import { JournalEditorScreen } from '../screens/journal/JournalEditorScreen';
import { PathDetailScreen } from '../screens/paths/PathDetailScreen';
import { PracticeScreen } from '../screens/practice/PracticeScreen';
import { AssessmentHistoryScreen } from '../screens/progress/AssessmentHistoryScreen';
import { FavouritesScreen } from '../screens/quotes/FavouritesScreen';
import { QuoteScreen } from '../screens/quotes/QuoteScreen';
import { SessionAnswersScreen } from '../screens/sessions/SessionAnswersScreen';
import { SessionCompleteScreen } from '../screens/sessions/SessionCompleteScreen';
import { SessionPlayerScreen } from '../screens/sessions/SessionPlayerScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ThoughtRecordDetailScreen } from '../screens/thoughts/ThoughtRecordDetailScreen';
import { ThoughtRecordEditorScreen } from '../screens/thoughts/ThoughtRecordEditorScreen';
import { WidgetHelpScreen } from '../screens/widget/WidgetHelpScreen';
import { WidgetOpacityScreen } from '../screens/widget/WidgetOpacityScreen';
import type { Flags } from '../services/types';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

/**
 * The first registered screen is the initial one, so `flags` decide it. No screen
 * is a native modal, which iOS would present above sheets, toasts and the lock.
 */
export function StackNavigator({ flags }: { flags: Flags }): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        // From iOS 26 the back swipe starts anywhere by default, where it would compete with sliders.
        fullScreenGestureEnabled: false,
      }}
    >
      {flags.isDisclaimerAccepted ? (
        <>
          {!flags.isOnboardingFinished && (
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          )}
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Assessment" component={AssessmentScreen} />
          <Stack.Screen name="Results" component={ResultsScreen} />
          <Stack.Screen
            name="AssessmentHistory"
            component={AssessmentHistoryScreen}
          />
          <Stack.Screen name="PathDetail" component={PathDetailScreen} />
          <Stack.Screen name="SessionPlayer" component={SessionPlayerScreen} />
          <Stack.Screen
            name="SessionComplete"
            component={SessionCompleteScreen}
            options={{ animation: 'fade' }}
          />
          <Stack.Screen
            name="SessionAnswers"
            component={SessionAnswersScreen}
          />
          <Stack.Screen name="CoolDown" component={CoolDownScreen} />
          <Stack.Screen name="Distortion" component={DistortionScreen} />
          <Stack.Screen
            name="BalancedThoughts"
            component={BalancedThoughtsScreen}
          />
          <Stack.Screen name="Practice" component={PracticeScreen} />
          <Stack.Screen
            name="ThoughtRecordEditor"
            component={ThoughtRecordEditorScreen}
          />
          <Stack.Screen
            name="ThoughtRecordDetail"
            component={ThoughtRecordDetailScreen}
          />
          <Stack.Screen name="JournalEditor" component={JournalEditorScreen} />
          <Stack.Screen name="Quote" component={QuoteScreen} />
          <Stack.Screen name="Favourites" component={FavouritesScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="WidgetOpacity" component={WidgetOpacityScreen} />
          <Stack.Screen name="WidgetHelp" component={WidgetHelpScreen} />
          <Stack.Screen name="Restore" component={RestoreScreen} />
          <Stack.Screen
            name="DisclaimerText"
            component={DisclaimerTextScreen}
          />
          <Stack.Screen name="About" component={AboutScreen} />
        </>
      ) : (
        <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
      )}
      <Stack.Screen name="Help" component={HelpScreen} />
    </Stack.Navigator>
  );
}
