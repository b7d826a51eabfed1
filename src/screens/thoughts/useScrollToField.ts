import { useRef, type RefCallback, type RefObject } from 'react';
import type { View } from 'react-native';
import {
  KeyboardController,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import type { ValidatedFieldName } from '../../domain/thoughtRecordForm';

// Keeps the heading of a part in view above its first field.
const TOP_MARGIN = 48;

// The error is at the bottom of a field, so a taller field shows only its end.
const MAX_VISIBLE_HEIGHT = 300;

/** Returns the `ref` of the view that contains the fields in `names`. */
export type RegisterFields = (
  ...names: ValidatedFieldName[]
) => RefCallback<View>;

interface FieldScroller {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** For a view that starts at the top of the scroll view and contains every field. */
  contentRef: RefObject<View | null>;
  registerFields: RegisterFields;
  scrollToField: (name: ValidatedFieldName) => Promise<void>;
}

export function useScrollToField(): FieldScroller {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const fieldViews = useRef(new Map<ValidatedFieldName, View | null>());

  function registerFields(...names: ValidatedFieldName[]): RefCallback<View> {
    return view => names.forEach(name => fieldViews.current.set(name, view));
  }

  async function scrollToField(name: ValidatedFieldName): Promise<void> {
    // The scroll view moves while the keyboard closes, which would cancel this scroll.
    await KeyboardController.dismiss();
    if (!contentRef.current) return;
    fieldViews.current
      .get(name)
      ?.measureLayout(contentRef.current, (_left, top, _width, height) =>
        scrollViewRef.current?.scrollTo({
          y: top + Math.max(height - MAX_VISIBLE_HEIGHT, -TOP_MARGIN),
          animated: !isMotionReduced,
        })
      );
  }

  return { scrollViewRef, contentRef, registerFields, scrollToField };
}
