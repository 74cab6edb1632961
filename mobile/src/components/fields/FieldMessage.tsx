import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { useAnnouncement } from '../useAnnouncement';

export function FieldMessage({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row style={styles.row}>
      <Icon name="alert-circle" color="error" size={sizes.smallIcon} />
      <AppText role="alert" variant="label" color="error" style={styles.text}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', columnGap: spacing.xs },
  text: { flex: 1 },
});
