import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Field } from '@/components/fields/Field';
import { FieldHint } from '@/components/fields/FieldHint';
import { NumberField } from '@/components/fields/NumberField';
import { Page } from '@/components/Page';
import { SegmentedControl } from '@/components/SegmentedControl';
import { validateChartIncrement } from '@/domain/fieldRules';
import { stepChartIncrement } from '@/domain/settings';
import { DISTANCE_UNITS, SPEED_LABELS } from '@/domain/units';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectSettings, settingsChanged } from '@/store/defaultsSlice';

import { RegionSummary } from './RegionSummary';
import type { MoreScreenProps } from './screenProps';
import { SectionHeading } from './SectionHeading';
import { UNIT_TITLES } from './unitTitles';

const UNIT_SEGMENTS = DISTANCE_UNITS.map((unit) => ({ value: unit, label: UNIT_TITLES[unit] }));

export function SettingsScreen({ navigation }: MoreScreenProps<'Settings'>): ReactElement {
  const dispatch = useAppDispatch();
  const { defaultUnit, defaultIncrement } = useAppSelector(selectSettings);
  const [initialIncrement] = useState(defaultIncrement);
  const [incrementText, setIncrementText] = useState(String(defaultIncrement));
  const incrementError = validateChartIncrement(incrementText, defaultUnit);
  const speedLabel = SPEED_LABELS[defaultUnit];

  function changeIncrement(text: string): void {
    setIncrementText(text);
    // Invalid text restores the initial value; otherwise typing 75 would leave 7 saved.
    const isValid = !validateChartIncrement(text, defaultUnit);
    dispatch(settingsChanged({ defaultIncrement: isValid ? Number(text) : initialIncrement }));
  }

  return (
    <Page title="Settings" onBack={() => navigation.goBack()}>
      <AppText color="label">
        Every new trip starts with these. A trip you have already begun keeps its own.
      </AppText>
      <Card variant="form">
        <Field label="Default unit">
          <SegmentedControl
            label="Default unit"
            segments={UNIT_SEGMENTS}
            value={defaultUnit}
            onChange={(unit) => dispatch(settingsChanged({ defaultUnit: unit }))}
          />
        </Field>
        <NumberField
          label="Default chart increment"
          help={`How many ${speedLabel} apart the speeds in the comparison chart are. You can still change it for any trip.`}
          kind="integer"
          value={incrementText}
          unit={speedLabel}
          error={incrementError?.message}
          onChangeText={changeIncrement}
          getSteppedValue={(direction) => stepChartIncrement(incrementText, direction)}
        />
        {incrementError && (
          <FieldHint>{`Until then it stays ${defaultIncrement} ${speedLabel}.`}</FieldHint>
        )}
      </Card>
      <SectionHeading>From your phone’s settings</SectionHeading>
      <RegionSummary />
    </Page>
  );
}
