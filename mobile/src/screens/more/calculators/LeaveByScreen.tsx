import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { DistanceUnitToggle } from '@/components/fields/DistanceUnitToggle';
import { FieldHint } from '@/components/fields/FieldHint';
import { KeepNumbersHint } from '@/components/fields/KeepNumbersHint';
import { MinutesField } from '@/components/fields/MinutesField';
import { NumberField } from '@/components/fields/NumberField';
import { OffsetStepper } from '@/components/fields/OffsetStepper';
import { useLocale } from '@/components/localeContext';
import { Page } from '@/components/Page';
import { formatDate, formatTime, formatWeekday, getTimeParts } from '@/domain/clockFormat';
import { describeDuration } from '@/domain/duration';
import type { DeviceLocale } from '@/domain/locale';
import type { TripDraft } from '@/domain/tripDraft';
import { DISTANCE_NAMES, SPEED_LABELS } from '@/domain/units';
import { describeOffset } from '@/domain/zoneOffset';
import { useAppDispatch } from '@/hooks/useAppStore';
import { toastShown } from '@/store/toastSlice';
import { numbersKept, offsetChanged, tripLoaded, unitToggled } from '@/store/tripSlice';

import type { MoreScreenProps } from '../screenProps';
import { type Answer, AnswerSign } from './AnswerSign';
import { getRangeMessage, getSignPrompt } from './fieldMessages';
import { LeaveByNotes } from './LeaveByNotes';
import { type LeaveByResult, useLeaveBy } from './useLeaveBy';
import { useTripCopy } from './useTripCopy';

function toAnswer({ reading, lateMin }: LeaveByResult, locale: DeviceLocale): Answer {
  const { digits, period } = getTimeParts(reading, locale);
  return {
    value: digits,
    suffix: period,
    caption: `${formatDate(reading, locale)} · ${lateMin > 0 ? 'already passed' : 'start time zone'}`,
  };
}

export function LeaveByScreen({ navigation }: MoreScreenProps<'LeaveBy'>): ReactElement {
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const { draft, dispatchToCopy, bindMeasure, wasConverted } = useTripCopy();
  const { arriveBy, setArriveBy, stopText, setStopText, errors, deadline, result } =
    useLeaveBy(draft);
  const unit = draft.distanceUnit;
  const rescheduledTrip = result?.rescheduledTrip;
  const keypadDetails = result ? [`Leave by ${formatTime(result.reading, locale)}`] : [];

  function applyToTrip(trip: TripDraft): void {
    dispatch(tripLoaded(trip));
    dispatch(toastShown('Your trip now leaves at this time.'));
  }

  return (
    <Page
      title="When to leave"
      onBack={() => navigation.goBack()}
      action={
        <DistanceUnitToggle
          value={unit}
          onChange={(distanceUnit) => dispatchToCopy(unitToggled({ distanceUnit }))}
        />
      }
    >
      <AnswerSign
        lead="Leave by"
        answer={result && toAnswer(result, locale)}
        prompt={getSignPrompt(errors)}
      />
      <Card variant="form">
        <Columns>
          <DateTimeField
            label="Arrive by"
            help="When you need to be there, by the clock at your destination."
            value={arriveBy}
            valueText={`${formatWeekday(arriveBy)} ${formatTime(arriveBy, locale)}`}
            onChange={setArriveBy}
          />
          <OffsetStepper
            hours={deadline.offsetHours}
            onChange={(hours) => dispatchToCopy(offsetChanged(hours))}
          />
        </Columns>
        <FieldHint>
          Arriving {formatDate(arriveBy, locale)}. {describeOffset(deadline.offsetHours)}
        </FieldHint>
      </Card>
      <Card variant="form">
        <Columns>
          <NumberField
            {...bindMeasure('distance')}
            label="Distance"
            help={`How far you will drive, one way, in ${DISTANCE_NAMES[unit]}.`}
            unit={unit}
            error={getRangeMessage(errors.distance)}
            keypadDetails={keypadDetails}
          />
          <NumberField
            {...bindMeasure('speed')}
            label="Average speed"
            help="Your average while moving. When you can’t be late, choose a little less than you expect."
            unit={SPEED_LABELS[unit]}
            error={getRangeMessage(errors.speed)}
            keypadDetails={keypadDetails}
          />
        </Columns>
        {(wasConverted('distance') || wasConverted('speed')) && (
          <KeepNumbersHint unitLabel={unit} onKeep={() => dispatchToCopy(numbersKept())} />
        )}
        <MinutesField
          label="Time at stops"
          help="All your stops added together, in minutes. Add any time you want to have in hand."
          value={stopText}
          error={getRangeMessage(errors.stops)}
          onChangeText={setStopText}
        />
        {result && (
          <FieldHint>The trip takes {describeDuration(result.totalMin)} in all.</FieldHint>
        )}
      </Card>
      {/* Below the fields, which would otherwise jump as a note comes and goes while typing. */}
      {result && <LeaveByNotes {...result} />}
      {rescheduledTrip && (
        <Button
          icon="checkmark"
          label="Use for my trip"
          onPress={() => applyToTrip(rescheduledTrip)}
        />
      )}
    </Page>
  );
}
