import type { ReactElement } from 'react';

import { createStyleHook, radius, spacing } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { useAnnouncement } from './useAnnouncement';

const ICON_COLORS = { info: 'action', warning: 'lost', error: 'error' } as const;

interface BannerProps {
  icon: IconName;
  tone?: keyof typeof ICON_COLORS;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** An inline notice that leaves the rest of the screen usable. */
export function Banner({ icon, tone = 'info', message, action }: BannerProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <Row role="alert" style={[styles.banner, styles[tone]]}>
      <Icon name={icon} color={ICON_COLORS[tone]} />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} variant="link" style={styles.action} />}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  banner: { paddingHorizontal: spacing.md, borderRadius: radius.control },
  info: { backgroundColor: colors.actionTint },
  warning: { backgroundColor: colors.lostTint },
  error: { backgroundColor: colors.errorTint },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { maxWidth: '40%' },
}));
