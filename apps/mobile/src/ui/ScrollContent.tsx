import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useScreenInsets } from './Screen.tsx';
import { SPACING } from './tokens.ts';
import { useRefreshControl, type RefreshHandler } from './use-refresh-control.tsx';

interface ScrollContentProps {
  onRefresh?: RefreshHandler;
  children: ReactNode;
}

/** A screen's scrolling body, with its margins and the gap between cards. */
export function ScrollContent({ onRefresh, children }: ScrollContentProps): ReactNode {
  const { contentBottom } = useScreenInsets();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: contentBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
