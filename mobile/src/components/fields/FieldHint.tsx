import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Row } from '../Row';

interface FieldHintProps extends PropsWithChildren {
  action?: { label: string; onPress: () => void };
}

/** A quiet line under a field, with an optional inline action. */
export function FieldHint({ action, children }: FieldHintProps): ReactElement {
  return (
    <Row>
      <AppText variant="hint" color="hint" style={styles.text}>
        {children}
      </AppText>
      {action && <Button {...action} variant="link" style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, minWidth: 0 },
  action: { maxWidth: '60%', marginVertical: -spacing.sm },
});
