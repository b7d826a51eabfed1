import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressButton, renderApp, settleApp } from '../../../test/support';
import { openDistortion } from '../../../test/support/distortionActions';
import { getSession } from '../../content/paths';

const PAGE_WIDTH = 350;

async function sendScrollEvent(testId, contentOffset) {
  fireEvent.scroll(screen.getByTestId(testId), {
    nativeEvent: { contentOffset },
  });
  await settleApp();
}

beforeEach(async () => {
  await renderApp();
  await openDistortion('Labelling');
});

test('shows every section in order', () => {
  expect(
    screen.getAllByRole('heading').map(heading => heading.props.children)
  ).toEqual([
    'Labelling',
    'Listen for',
    'In real life',
    'Why it’s tempting',
    'What it costs',
    'Three more questions',
    'Swap the noun for a verb',
    'When it’s simply true',
    'Go further',
    'In your own thinking',
  ]);
});

test('highlights the marked words without their brackets', () => {
  expect(
    screen.getByText('“I missed the deadline. I’m useless.”')
  ).toBeVisible();
  expect(screen.getAllByTestId('marked-words')[0]).toHaveTextContent('useless');
});

test('repeats the title in the header after a scroll', async () => {
  expect(screen.getAllByText('Labelling')).toHaveLength(1);

  await sendScrollEvent('distortion-page', { y: 400 });
  expect(screen.getAllByText('Labelling')).toHaveLength(2);
});

describe('worked examples', () => {
  test('"Next example" exposes only the second example', async () => {
    await pressButton('Next example');

    expect(screen.getByText('Redundancy')).toBeVisible();
    expect(screen.queryByText('Fatherhood')).toBeNull();
  });

  test('"Next example" announces the example', async () => {
    await pressButton('Next example');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^2 of 6\. The depot closes.* I’m a failure\./)
    );
  });

  test('keeps the new index during the first scroll events after "Next example"', async () => {
    await pressButton('Next example');
    await sendScrollEvent('worked-examples', { x: 20 });

    expect(screen.getByText('2 of 6')).toBeVisible();
  });

  test('"Previous example" continues from a swipe', async () => {
    await sendScrollEvent('worked-examples', { x: 3 * PAGE_WIDTH });
    await pressButton('Previous example');

    expect(screen.getByText('3 of 6')).toBeVisible();
  });

  test.each([
    ['Previous example', 0],
    ['Next example', 5],
  ])('"%s" is disabled at index %i', async (name, pageIndex) => {
    await sendScrollEvent('worked-examples', { x: pageIndex * PAGE_WIDTH });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

describe('links', () => {
  test('opens the look-alike', async () => {
    await pressButton(/Often confused with/);

    expect(screen.getByText('Distortion 2 of 10')).toBeVisible();
  });

  test('opens the look-alike once on a double tap', async () => {
    const link = screen.getByRole('button', { name: /Often confused with/ });
    fireEvent.press(link);
    fireEvent.press(link);
    await settleApp();
    await pressButton('Back');

    expect(screen.getByText('Distortion 9 of 10')).toBeVisible();
  });

  test('opens the session', async () => {
    await pressButton(/Confidence · Session 2/);

    expect(
      screen.getByText(getSession('confidence-2').steps[0].title)
    ).toBeOnTheScreen();
  });

  test('opens Help', async () => {
    await pressButton('Get help');

    expect(screen.getByText(/local emergency services/)).toBeVisible();
  });
});
