import { act, screen } from '@testing-library/react-native';

const FRAME_MS = 17;

// Enough for a write, its refetches and the render that follows. Together the
// frames are shorter than every debounce in the app.
const SETTLE_FRAME_COUNT = 6;

const LAYOUT = { x: 0, y: 0, width: 350, height: 600 };
const measuredViews = new WeakSet();

/** Reports a size once to each new view. Charts and sheets wait for it. */
function sendLayoutEvents() {
  const views = screen.UNSAFE_root.findAll(
    node => typeof node.type === 'string' && !measuredViews.has(node)
  );
  for (const view of views) {
    measuredViews.add(view);
    if (view.type === 'View') {
      view.props.onLayout?.({ nativeEvent: { layout: LAYOUT }, persist() {} });
    } else if (view.type === 'RCTScrollView') {
      view.props.onContentSizeChange?.(LAYOUT.width, LAYOUT.height);
    }
  }
}

/** Lets pending queries, effects and layout finish. */
export async function settleApp() {
  for (let frame = 0; frame < SETTLE_FRAME_COUNT; frame += 1) {
    await act(async () => {
      sendLayoutEvents();
      await jest.advanceTimersByTimeAsync(FRAME_MS);
    });
  }
}

/** Advances fake time, for a debounce, an animation or the clock. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await settleApp();
}
