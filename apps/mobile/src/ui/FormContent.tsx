import { useEffect, useRef, useState, type ComponentRef, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { VisibleErrorsContext } from './FieldFrame.tsx';
import { useScreenInsets } from './Screen.tsx';
import { SPACING } from './tokens.ts';

type ViewInstance = ComponentRef<typeof View>;

/** Leaves the field above an error message in view. */
const ERROR_SCROLL_MARGIN = 140;

function measureTop(view: ViewInstance, container: ViewInstance): Promise<number> {
  return new Promise((resolve) => view.measureLayout(container, (_left, top) => resolve(top)));
}

interface FormContentProps {
  /** Each increase scrolls to the first field error, if there is one. */
  submitCount?: number;
  children: ReactNode;
}

/** A form's scrolling body. It keeps the focused field above the keyboard and the screen's footer. */
export function FormContent({ submitCount = 0, children }: FormContentProps): ReactNode {
  const { contentBottom, footerHeight } = useScreenInsets();
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<ViewInstance>(null);
  const [visibleErrors] = useState(() => new Set<RefObject<ViewInstance | null>>());

  useEffect(() => {
    const content = contentRef.current;
    const errorViews = [...visibleErrors].flatMap((errorRef) => errorRef.current ?? []);
    if (submitCount > 0 && content !== null && errorViews.length > 0) {
      void Promise.all(errorViews.map((view) => measureTop(view, content))).then((tops) =>
        scrollRef.current?.scrollTo({ y: Math.max(Math.min(...tops) - ERROR_SCROLL_MARGIN, 0) }),
      );
    }
  }, [submitCount, visibleErrors]);

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={footerHeight + SPACING.xl}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, { paddingBottom: contentBottom }]}>
        <VisibleErrorsContext value={visibleErrors}>{children}</VisibleErrorsContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
