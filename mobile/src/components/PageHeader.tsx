import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

const MAX_TITLE_SCALE = 1.3;

export interface PageHeaderProps {
  title: string;
  /** Omitted on a tab's first screen, which has the large title. */
  onBack?: () => void;
  action?: ReactNode;
}

export function PageHeader({ title, onBack, action }: PageHeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      {onBack && (
        <IconButton
          icon="chevron-back"
          label="Back"
          color="text"
          onPress={onBack}
          style={styles.back}
        />
      )}
      <AppText
        role="heading"
        variant={onBack ? 'value' : 'title'}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.control, marginVertical: spacing.sm },
  back: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  title: { flex: 1 },
});
