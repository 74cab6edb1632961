import type { BusinessInfo } from '@thereby/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { formatCount, formatNumber } from '@/domain/quantityFormat';
import { sizes } from '@/theme';

const STAR_NUMBERS = [1, 2, 3, 4, 5];

function getStarIcon(rating: number, starNumber: number): IconName {
  const roundedRating = Math.round(rating * 2) / 2;
  if (roundedRating >= starNumber) return 'star';
  return roundedRating > starNumber - 1 ? 'star-half' : 'star-outline';
}

export function RatingLine({
  rating,
  reviewCount,
  price,
}: Pick<BusinessInfo, 'rating' | 'reviewCount' | 'price'>): ReactElement | null {
  const reviewsText = reviewCount === undefined ? undefined : formatCount(reviewCount, 'review');
  const details = [reviewsText, price].filter(Boolean).join(' · ');
  if (rating === undefined && details === '') return null;
  return (
    <Row style={styles.line}>
      {rating !== undefined && (
        <Row accessible role="img" aria-label={`Rated ${formatNumber(rating, 1)} out of 5`}>
          <AppText variant="heading">{formatNumber(rating, 1, 1)}</AppText>
          <View style={styles.stars}>
            {STAR_NUMBERS.map((starNumber) => (
              <Icon
                key={starNumber}
                name={getStarIcon(rating, starNumber)}
                color="stopPin"
                size={sizes.smallIcon}
              />
            ))}
          </View>
        </Row>
      )}
      {details !== '' && <AppText color="label">{details}</AppText>}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flexWrap: 'wrap' },
  stars: { flexDirection: 'row' },
});
