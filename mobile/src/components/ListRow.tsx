import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  /** Without it the row is plain information and has no chevron. */
  onPress?: () => void;
  trailingIcon?: IconName;
}

export function ListRow({
  icon,
  title,
  detail,
  onPress,
  trailingIcon = 'chevron-forward',
}: ListRowProps): ReactElement {
  const content = (
    <>
      <Icon name={icon} />
      <View style={styles.text}>
        <AppText variant="strong">{title}</AppText>
        {detail !== undefined && (
          <AppText variant="hint" color="hint">
            {detail}
          </AppText>
        )}
      </View>
    </>
  );
  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      <Icon name={trailingIcon} color="hint" size={sizes.smallIcon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
