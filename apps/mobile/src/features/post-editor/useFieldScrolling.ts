import { type Ref, useRef } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { spacing } from '@/theme';

import type { FieldName } from './fieldNames';

interface FieldScrolling {
  scrollViewRef: Ref<KeyboardAwareScrollViewRef>;
  contentRef: Ref<View>;
  getContainerRef: (name: FieldName) => Ref<View>;
  /** Scrolls to the topmost field that matches. */
  scrollToField: (isMatch: (name: FieldName) => boolean) => Promise<void>;
}

function measureOffset(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_x, y) => resolve(y)));
}

export function useFieldScrolling(): FieldScrolling {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const containersRef = useRef(new Map<FieldName, View | null>());

  function getContainerRef(name: FieldName): Ref<View> {
    return (view) => void containersRef.current.set(name, view);
  }

  async function scrollToField(isMatch: (name: FieldName) => boolean): Promise<void> {
    // Error messages that appear or disappear in this update move the fields below them.
    await new Promise(requestAnimationFrame);
    const content = contentRef.current;
    const offsets = await Promise.all(
      [...containersRef.current].flatMap(([name, view]) =>
        view && content && isMatch(name) ? [measureOffset(view, content)] : []
      )
    );
    if (offsets.length === 0) return;
    scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(...offsets) - spacing.sm) });
  }

  return { scrollViewRef, contentRef, getContainerRef, scrollToField };
}
