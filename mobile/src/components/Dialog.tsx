import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyleHook, radius, spacing } from '@/theme';

import { Popup, type PopupProps } from './Popup';
import { PopupHeader } from './PopupHeader';

const MAX_WIDTH = 400;

export function Dialog({ title, onClose, children }: PopupProps): ReactElement {
  const styles = useStyles();
  return (
    <Popup title={title} position="center" onClose={onClose}>
      <View style={styles.dialog}>
        <PopupHeader title={title} onClose={onClose} />
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </View>
    </Popup>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  dialog: {
    width: '88%',
    maxWidth: MAX_WIDTH,
    maxHeight: '85%',
    padding: spacing.xl,
    paddingTop: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.md },
}));
