import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { PinBadge, type PinBadgeIcon } from '@/components/PinBadge';
import { Touchable } from '@/components/Touchable';
import type { RowTime } from '@/domain/routeText';
import { spacing } from '@/theme';

interface ItineraryRowProps extends RowTime {
  icon: PinBadgeIcon;
  title: string;
  detail?: string;
  editLabel: string;
  onPress: () => void;
  onEdit: () => void;
}

export function ItineraryRow({
  icon,
  title,
  detail,
  time,
  timeCaption,
  editLabel,
  onPress,
  onEdit,
}: ItineraryRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Touchable
        testID="itinerary-row"
        aria-label={[title, detail, time, timeCaption].filter(Boolean).join(', ')}
        onPress={() => onPress()}
        style={styles.content}
      >
        <PinBadge icon={icon} />
        <View style={styles.place}>
          <AppText variant="strong" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          {detail !== undefined && (
            <AppText variant="hint" color="hint">
              {detail}
            </AppText>
          )}
        </View>
        <View style={styles.time}>
          <AppText variant="strong" tabular>
            {time}
          </AppText>
          {timeCaption !== '' && (
            <AppText variant="hint" color="hint" style={styles.caption}>
              {timeCaption}
            </AppText>
          )}
        </View>
      </Touchable>
      <IconButton icon="create-outline" label={editLabel} onPress={onEdit} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginRight: -spacing.md },
  content: { flex: 1, flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xs },
  place: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  time: { maxWidth: '40%', alignItems: 'flex-end' },
  caption: { marginTop: -spacing.xs, textAlign: 'right' },
});
