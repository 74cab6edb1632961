import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DistanceUnitToggle } from '@/components/fields/DistanceUnitToggle';
import { EconomyUnitToggle } from '@/components/fields/EconomyUnitToggle';
import { FieldHint } from '@/components/fields/FieldHint';
import { KeepNumbersHint } from '@/components/fields/KeepNumbersHint';
import { NumberField } from '@/components/fields/NumberField';
import { Page } from '@/components/Page';
import { type Segment, SegmentedControl } from '@/components/SegmentedControl';
import { validateDistance } from '@/domain/fieldRules';
import { calculateFillUpEconomy, validateVolume } from '@/domain/fillUp';
import { PRICE_VOLUME_UNITS, resolvePriceUnit } from '@/domain/fuel';
import { ECONOMY_LABELS, VOLUME_LABELS, type VolumeUnit } from '@/domain/units';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { toastShown } from '@/store/toastSlice';
import { numbersKept, selectDraft, tripLoaded, unitToggled } from '@/store/tripSlice';

import type { MoreScreenProps } from '../screenProps';
import { AnswerSign } from './AnswerSign';
import { getRangeMessage, getSignPrompt } from './fieldMessages';
import { useTripCopy } from './useTripCopy';
import { useVolumeField } from './useVolumeField';

const VOLUME_SEGMENTS: Segment<VolumeUnit>[] = [
  { value: 'gallon', label: 'US gallons' },
  { value: 'ukGallon', label: 'UK gallons' },
  { value: 'litre', label: 'Litres' },
];

export function FillUpScreen({ navigation }: MoreScreenProps<'FillUp'>): ReactElement {
  const dispatch = useAppDispatch();
  const currentDraft = useAppSelector(selectDraft);
  // The trip supplies the units, but its distance is not the tank's.
  const { draft, dispatchToCopy, bindMeasure, wasConverted } = useTripCopy({
    distance: { text: '', unit: currentDraft.distanceUnit },
  });
  const { distanceUnit, economyUnit } = draft;
  const distance = bindMeasure('distance');
  const volume = useVolumeField(PRICE_VOLUME_UNITS[resolvePriceUnit(draft)]);
  const volumeLabel = VOLUME_LABELS[volume.shownUnit];
  const economyLabel = ECONOMY_LABELS[economyUnit];
  const errors = {
    distance: validateDistance(distance.value, distanceUnit),
    volume: validateVolume(volume.shownText, volume.shownUnit),
  };
  const economy =
    errors.distance || errors.volume
      ? null
      : calculateFillUpEconomy({ distance: draft.distance, volume: volume.measure }, economyUnit);
  const caption = `${distance.value} ${distanceUnit} on ${volume.shownText} ${volumeLabel}`;
  const keypadDetails = economy === null ? [] : [`${economy} ${economyLabel}`];

  function applyToTrip(text: string): void {
    dispatch(
      tripLoaded({ ...currentDraft, economyUnit, fuelEconomy: { text, unit: economyUnit } }),
    );
    dispatch(toastShown(`Your trips now use ${text} ${economyLabel}.`));
  }

  return (
    <Page
      title="Fill-up economy"
      onBack={() => navigation.goBack()}
      action={
        <DistanceUnitToggle
          value={distanceUnit}
          onChange={(unit) => dispatchToCopy(unitToggled({ distanceUnit: unit }))}
        />
      }
    >
      <AnswerSign
        lead="Your car gets"
        answer={economy === null ? null : { value: economy, suffix: economyLabel, caption }}
        prompt={getSignPrompt(errors)}
      />
      <EconomyUnitToggle
        value={economyUnit}
        onChange={(unit) => dispatchToCopy(unitToggled({ economyUnit: unit }))}
      />
      <Card variant="form">
        <NumberField
          {...distance}
          label="Distance driven"
          help="How far you have driven since you last filled the tank. Reset the trip meter at each fill-up, and read it at the next."
          unit={distanceUnit}
          error={getRangeMessage(errors.distance)}
          keypadDetails={keypadDetails}
        />
        {wasConverted('distance') ? (
          <KeepNumbersHint unitLabel={distanceUnit} onKeep={() => dispatchToCopy(numbersKept())} />
        ) : (
          <FieldHint>From one full tank to the next.</FieldHint>
        )}
        <NumberField
          label="Fuel added"
          help="What it took to fill the tank again, from the pump or the receipt. Stop at the first click both times."
          // A pump shows three decimals, as a price does, so "12,345" is not twelve thousand.
          kind="price"
          value={volume.shownText}
          unit={volumeLabel}
          error={getRangeMessage(errors.volume)}
          onChangeText={volume.setText}
          keypadDetails={keypadDetails}
        />
        <SegmentedControl
          label="Fuel unit"
          segments={VOLUME_SEGMENTS}
          value={volume.shownUnit}
          onChange={volume.setShownUnit}
        />
        {volume.shownText !== volume.measure.text && (
          <KeepNumbersHint
            unitLabel={volumeLabel}
            onKeep={() => volume.setText(volume.measure.text)}
          />
        )}
      </Card>
      {economy !== null && (
        <Button icon="checkmark" label="Use for my trips" onPress={() => applyToTrip(economy)} />
      )}
    </Page>
  );
}
