import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface PopupHeaderProps {
  title: string;
  onClose: () => void;
  /** Replaces the close button. */
  action?: ReactNode;
}

export function PopupHeader({ title, onClose, action }: PopupHeaderProps): ReactElement {
  return (
    <Row>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {action ?? (
        <IconButton
          icon="close"
          label="Close"
          color="label"
          onPress={onClose}
          style={styles.close}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  close: { marginRight: -spacing.md },
});
