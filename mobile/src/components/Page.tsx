import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, sizes, spacing } from '@/theme';

import { PageHeader, type PageHeaderProps } from './PageHeader';

interface PageProps extends PageHeaderProps, PropsWithChildren {
  /** Stays above the tab bar and the keyboard. */
  footer?: ReactNode;
  /** False when the child is a list that scrolls itself; give it `pageStyles.content`. */
  scrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
}

export function Page({
  footer,
  scrollable = true,
  scrollRef,
  children,
  ...headerProps
}: PageProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    // Android is edge-to-edge and does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={pageStyles.column}>
        <PageHeader {...headerProps} />
      </View>
      {scrollable ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={pageStyles.content}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer && (
        <View style={styles.footer}>
          <View style={pageStyles.column}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const readableColumn = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
  paddingHorizontal: spacing.lg,
} as const;

export const pageStyles = StyleSheet.create({
  column: readableColumn,
  content: { ...readableColumn, flexGrow: 1, gap: spacing.md, paddingBottom: spacing.xl },
});

const useStyles = createStyleHook(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  footer: {
    paddingVertical: spacing.sm,
    backgroundColor: colors.card,
    borderTopWidth: sizes.border,
    borderTopColor: colors.hairline,
  },
}));
