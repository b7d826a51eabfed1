import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import {
  advanceTime,
  changeAppState,
  performSystemBack,
  pressButton,
  renderApp,
} from '../../../test/support';
import { pressGuardedButton } from '../../../test/support/sessionActions';

let mockWakeLockCount = 0;

jest.mock('expo-keep-awake', () => {
  const { useEffect } = jest.requireActual('react');
  return {
    useKeepAwake: () =>
      useEffect(() => {
        mockWakeLockCount += 1;
        return () => {
          mockWakeLockCount -= 1;
        };
      }, []),
  };
});
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

async function openCoolDown({ isMotionReduced = false } = {}) {
  useReducedMotion.mockReturnValue(isMotionReduced);
  await renderApp();
  await pressButton(/Cool down/);
}

function getCircleStyle() {
  return getAnimatedStyle(screen.getByTestId('breathing-circle'));
}

function getCircleScale() {
  return getCircleStyle().transform[0].scale;
}

describe('breathing', () => {
  test('swells the circle for 4 seconds and shrinks it for 6', async () => {
    await openCoolDown();
    await advanceTime(4_000);
    expect(getCircleScale()).toBeCloseTo(1, 1);

    await advanceTime(5_800);
    expect(getCircleScale()).toBeCloseTo(0.7, 1);
  });

  test('fades the circle without scaling it under reduced motion', async () => {
    await openCoolDown({ isMotionReduced: true });
    await advanceTime(4_000);

    expect(getCircleStyle().opacity).toBeCloseTo(1, 1);
    expect(getCircleStyle().transform).toBeUndefined();
  });

  test('announces a change of phase', async () => {
    await openCoolDown();
    await advanceTime(4_500);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Breathe out'
    );
  });

  test('resumes from the time at which it was paused', async () => {
    await openCoolDown();
    await pressGuardedButton('Pause');
    await advanceTime(5_000);
    await pressButton('Resume');
    await advanceTime(1_000);

    expect(screen.getByText('0:59')).toBeVisible();
  });

  test('pauses in the background', async () => {
    await openCoolDown();
    await changeAppState('background');
    await advanceTime(5_000);
    await changeAppState('active');

    expect(screen.getByText('Paused')).toBeVisible();
    expect(screen.getByText('1:00')).toBeVisible();
  });

  test('pauses behind Help', async () => {
    await openCoolDown();
    await pressButton('Get help');
    await performSystemBack();

    expect(screen.getByText('Paused')).toBeVisible();
  });

  test('keeps the screen awake only while it runs', async () => {
    await openCoolDown();
    expect(mockWakeLockCount).toBe(1);

    await pressGuardedButton('Pause');
    expect(mockWakeLockCount).toBe(0);
  });
});

describe('the choice', () => {
  test('follows one minute of breathing', async () => {
    await openCoolDown();
    await advanceTime(60_000);

    expect(screen.getByText('What would help now?')).toBeVisible();
  });

  test.each([
    ['Write the thought down', 'Automatic thought'],
    ['Breathe again', '1:00'],
    ['Stop here', 'Take the assessment or pick a path'],
  ])('"%s" leads to "%s"', async (buttonName, expectedText) => {
    await openCoolDown();
    await pressGuardedButton('Continue');
    await pressGuardedButton(buttonName);

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});
