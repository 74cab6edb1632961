import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { memo, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FieldHint } from '@/components/fields/FieldHint';
import { MAX_DISTANCE } from '@/domain/fieldRules';
import { describeRoute } from '@/domain/tripRoute';
import { DISTANCE_NAMES } from '@/domain/units';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDraft } from '@/hooks/useDraft';
import { routeDetached } from '@/store/tripSlice';

import type { CalculateParamList } from '../paramList';
import type { FieldCardProps } from './cardProps';
import { ConversionHint } from './ConversionHint';
import { MeasureInput } from './MeasureInput';

const FindDistanceLink = memo(function FindDistanceLink(): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<CalculateParamList>>();
  return (
    <Button
      variant="link"
      icon="navigate-outline"
      label="Find distance"
      onPress={() => navigation.navigate('Distance')}
    />
  );
});

export const DistanceCard = memo(function DistanceCard({
  scroller,
  error,
}: FieldCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const unit = useDraft((draft) => draft.distanceUnit);
  const route = useDraft((draft) => draft.route);
  const isTyped = useDraft((draft) => draft.distance.unit !== 'm');
  return (
    <Card variant="form">
      <MeasureInput
        field="distance"
        ref={scroller.attachField('distance')}
        label="Distance"
        help={`How far you will drive, one way, in ${DISTANCE_NAMES[unit]}: up to ${MAX_DISTANCE} ${unit}. If you don’t know it, Find distance works it out from two addresses.`}
        accessory={<FindDistanceLink />}
        unit={unit}
        error={error}
      />
      <ConversionHint field="distance" unitLabel={unit} />
      {route && (
        <FieldHint
          action={
            isTyped
              ? { label: 'Remove places', onPress: () => dispatch(routeDetached()) }
              : undefined
          }
        >
          {describeRoute(route)}
        </FieldHint>
      )}
    </Card>
  );
});
