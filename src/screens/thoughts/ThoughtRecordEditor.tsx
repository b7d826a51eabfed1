import { useRef, useState, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import { DraftNotice } from '../../components/common/DraftNotice';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { EditorFooter } from '../../components/thoughts/EditorFooter';
import { EditorHeader } from '../../components/thoughts/EditorHeader';
import { SPACING } from '../../theme/layout';
import { NoticePart, ReframePart, TestPart } from './EditorParts';
import { useScrollToField } from './useScrollToField';
import {
  useThoughtRecordEditor,
  type ThoughtRecordEditorOptions,
} from './useThoughtRecordEditor';

// From the end of the first part to the thought at the top of the second.
const THOUGHT_OFFSET = 64;

export function ThoughtRecordEditor(
  props: ThoughtRecordEditorOptions
): ReactNode {
  const { record, draftForm } = props.editorState;
  const [isThoughtPinned, setIsThoughtPinned] = useState(false);
  const thoughtTop = useRef(Infinity);
  const { scrollViewRef, contentRef, registerFields, scrollToField } =
    useScrollToField();
  const { form, save, deleteRecord, discardDraft } = useThoughtRecordEditor(
    props,
    scrollToField
  );

  function handleFirstPartLayout(event: LayoutChangeEvent): void {
    thoughtTop.current = event.nativeEvent.layout.height + THOUGHT_OFFSET;
  }

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    setIsThoughtPinned(event.nativeEvent.contentOffset.y > thoughtTop.current);
  }

  return (
    <Screen
      header={
        <form.Subscribe
          selector={({ values }) =>
            isThoughtPinned ? values.automaticThought : ''
          }
        >
          {pinnedThought => (
            <EditorHeader
              pinnedThought={pinnedThought}
              onDelete={record?.status === 'draft' ? deleteRecord : null}
            />
          )}
        </form.Subscribe>
      }
      footer={
        <EditorFooter isComplete={record?.status === 'complete'} save={save} />
      }
    >
      <ScreenScrollView ref={scrollViewRef} onScroll={handleScroll}>
        <View ref={contentRef} collapsable={false} style={styles.parts}>
          <View onLayout={handleFirstPartLayout} style={styles.parts}>
            {draftForm && <DraftNotice onDiscard={discardDraft} />}
            <NoticePart form={form} registerFields={registerFields} />
          </View>
          <TestPart form={form} registerFields={registerFields} />
          <ReframePart form={form} registerFields={registerFields} />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  parts: { gap: SPACING.md },
});
