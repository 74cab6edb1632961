import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { GuideSign } from '@/components/GuideSign';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useIsCompact } from '@/components/useIsCompact';
import { sizes, spacing } from '@/theme';

interface TopicCardProps {
  icon: IconName;
  title: string;
  summary: string;
  onPress: () => void;
}

/** Opens a guide or a calculator. */
export function TopicCard({ icon, title, summary, onPress }: TopicCardProps): ReactElement {
  // The chevron gives its width to the title on a narrow phone or with large text.
  const isCompact = useIsCompact();
  return (
    <Touchable onPress={() => onPress()}>
      <Card style={styles.card}>
        <GuideSign size="small">
          <Icon name={icon} color="onSign" size={sizes.largeIcon} />
        </GuideSign>
        <View style={styles.text}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="hint" color="hint">
            {summary}
          </AppText>
        </View>
        {!isCompact && <Icon name="chevron-forward" color="hint" size={sizes.smallIcon} />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: spacing.xs },
});
