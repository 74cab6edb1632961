import { memo, type ReactElement } from 'react';

import { Card } from '@/components/Card';
import { FieldHint } from '@/components/fields/FieldHint';
import { formatDuration } from '@/domain/duration';
import { MAX_SPEED } from '@/domain/fieldRules';
import { formatOtherUnitSpeed, isUnlikelyMph, stepSpeed } from '@/domain/speedEntry';
import { getShownText } from '@/domain/tripDraft';
import { DISTANCE_NAMES, SPEED_LABELS } from '@/domain/units';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useDraft } from '@/hooks/useDraft';
import { selectSpeedEffect } from '@/store/tripSelectors';
import { speedRereadAsKmh } from '@/store/tripSlice';

import type { FieldCardProps } from './cardProps';
import { ConversionHint } from './ConversionHint';
import { MeasureInput } from './MeasureInput';
import { SpeedEquivalent } from './SpeedEquivalent';
import { SpeedPresets } from './SpeedPresets';
import { SpeedTradeOff } from './SpeedTradeOff';
import { UnitToggle } from './UnitToggle';

function DrivingTime(): string | null {
  const effect = useAppSelector(selectSpeedEffect);
  return effect && `${formatDuration(effect.driveMin)} driving`;
}

export const SpeedCard = memo(function SpeedCard({
  scroller,
  error,
}: FieldCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const unit = useDraft((draft) => draft.distanceUnit);
  const shownText = useDraft((draft) => getShownText(draft, 'speed'));
  const equivalent = useDraft(formatOtherUnitSpeed);
  const isUnlikely = useDraft(isUnlikelyMph);
  const unitLabel = SPEED_LABELS[unit];
  return (
    <Card variant="form">
      <MeasureInput
        field="speed"
        ref={scroller.attachField('speed')}
        label="Average speed"
        help={`Your average while moving, in ${DISTANCE_NAMES[unit]} per hour: up to ${MAX_SPEED} ${unitLabel}. Stops are added separately. Towns, hills and traffic usually keep it below the speed limit.`}
        accessory={<SpeedEquivalent />}
        unit={unitLabel}
        error={error}
        getSteppedValue={(direction) => stepSpeed(shownText, unit, direction)}
        keypadAction={<UnitToggle quantity="speed" />}
        keypadDetails={[equivalent, <DrivingTime />]}
      />
      <ConversionHint field="speed" unitLabel={unitLabel} />
      {isUnlikely && (
        <FieldHint
          action={{ label: 'Did you mean km/h?', onPress: () => dispatch(speedRereadAsKmh()) }}
        >
          {shownText} mph is very fast.
        </FieldHint>
      )}
      <SpeedPresets />
      <SpeedTradeOff />
    </Card>
  );
});
