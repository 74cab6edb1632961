import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FieldHint } from '@/components/fields/FieldHint';
import { NumberField, type NumberFieldProps } from '@/components/fields/NumberField';
import { useLocale } from '@/components/localeContext';
import { Page } from '@/components/Page';
import {
  composeSplitMessage,
  type CostSplit,
  type CostSplitDraft,
  describePayers,
  describeShare,
  MAX_PERSON_COUNT,
  MIN_PERSON_COUNT,
  splitCost,
  stepPersonCount,
  validateCostSplit,
} from '@/domain/costSplit';
import type { DeviceLocale } from '@/domain/locale';
import { formatMoney, formatNumber } from '@/domain/quantityFormat';
import { useAppSelector } from '@/hooks/useAppStore';
import { useTextSharing } from '@/hooks/useTextSharing';
import { selectCalculatedTrip } from '@/store/tripSelectors';

import type { MoreScreenProps } from '../screenProps';
import { AnswerSign } from './AnswerSign';
import { getRangeMessage, getSignPrompt } from './fieldMessages';

type FieldBinding = Pick<NumberFieldProps, 'value' | 'error' | 'onChangeText' | 'keypadDetails'>;

/** The second share of an uneven split, and the total. */
function describeRemainder(split: CostSplit, locale: DeviceLocale): string {
  const otherShares = split.shares.slice(1).map((share) => describeShare(split, share, locale));
  return [...otherShares, `${formatMoney(split.total, locale)} in all`].join(' · ');
}

export function CostSplitScreen({ navigation }: MoreScreenProps<'CostSplit'>): ReactElement {
  const locale = useLocale();
  const shareText = useTextSharing();
  const tripCost = useAppSelector((state) => selectCalculatedTrip(state)?.result.fuelCost ?? null);
  const tripCostText = tripCost === null ? null : formatNumber(tripCost, 2, 2);
  const [draft, setDraft] = useState<CostSplitDraft>({
    fuelCost: tripCostText ?? '',
    otherCosts: '',
    personCount: String(MIN_PERSON_COUNT),
  });
  const errors = validateCostSplit(draft);
  const split = splitCost(draft);
  const mainShare = split?.shares[0];

  function bindField(field: keyof CostSplitDraft): FieldBinding {
    return {
      value: draft[field],
      error: getRangeMessage(errors[field]),
      onChangeText: (text) => setDraft({ ...draft, [field]: text }),
      keypadDetails: split?.shares.map((share) => describeShare(split, share, locale)),
    };
  }

  return (
    <Page title="Split the cost" onBack={() => navigation.goBack()}>
      <AnswerSign
        lead={mainShare ? describePayers(split, mainShare) : 'Each person pays'}
        answer={
          mainShare
            ? {
                value: formatMoney(mainShare.amount, locale),
                caption: describeRemainder(split, locale),
              }
            : null
        }
        prompt={getSignPrompt(errors)}
      />
      <Card variant="form">
        <NumberField
          {...bindField('fuelCost')}
          label="Fuel cost"
          help="What the fuel costs for the whole drive, from your trip’s estimate or your receipts."
          unit={locale.currencySymbol}
        />
        {draft.fuelCost === tripCostText && <FieldHint>From your trip, one way.</FieldHint>}
        <NumberField
          {...bindField('otherCosts')}
          label="Tolls and parking"
          help="Anything else that everyone shares. Leave it blank to split only the fuel."
          unit={locale.currencySymbol}
        />
        <NumberField
          {...bindField('personCount')}
          label="People"
          help={`Everyone who pays, up to ${MAX_PERSON_COUNT}. When the total doesn’t divide evenly, some pay a cent more so that the shares add up.`}
          kind="integer"
          unit="people"
          getSteppedValue={(direction) => stepPersonCount(draft.personCount, direction)}
        />
      </Card>
      {split && (
        <Button
          icon="share-outline"
          label="Share the split"
          onPress={() => shareText(composeSplitMessage(split, locale))}
        />
      )}
    </Page>
  );
}
