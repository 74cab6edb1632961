import type { BusinessInfo, Place } from '@thereby/contract';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { formatPlaceDistance, getCategoryLabel } from '@/domain/placeText';
import { useDraft } from '@/hooks/useDraft';
import { createStyleHook, radius, spacing, useTheme } from '@/theme';

import { CategoryTile } from '../CategoryTile';
import { RatingLine } from './RatingLine';

interface BusinessSummaryProps {
  place: Place;
  originLabel: string;
  business: BusinessInfo | undefined;
  isLoading: boolean;
}

export function BusinessSummary({
  place,
  originLabel,
  business,
  isLoading,
}: BusinessSummaryProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const unit = useDraft((draft) => draft.distanceUnit);
  // The page's title already names the place's own category.
  const tags = [...new Set(business?.categories)].filter(
    (tag) => tag !== getCategoryLabel(place.category),
  );
  return (
    <Card>
      <Row style={styles.identity}>
        <CategoryTile category={place.category} selected />
        <View style={styles.name}>
          <AppText role="heading" variant="figure" selectable>
            {place.name}
          </AppText>
          <AppText
            variant="hint"
            color="hint"
          >{`${formatPlaceDistance(place.distanceM, unit)} from ${originLabel}`}</AppText>
        </View>
      </Row>
      {isLoading && (
        <Row>
          <ActivityIndicator aria-hidden color={colors.action} />
          <AppText color="label">Getting details</AppText>
        </Row>
      )}
      {business && <RatingLine {...business} />}
      {tags.length > 0 && (
        <Row style={styles.tags}>
          {tags.map((tag) => (
            <AppText key={tag} variant="label" color="label" style={styles.tag}>
              {tag}
            </AppText>
          ))}
        </Row>
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  identity: { columnGap: spacing.md },
  name: { flex: 1 },
  tags: { flexWrap: 'wrap', rowGap: spacing.sm },
  tag: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
}));
