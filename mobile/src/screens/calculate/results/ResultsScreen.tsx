import type { ReactElement } from 'react';

import { ArrivalSign } from '@/components/ArrivalSign';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { IconButton } from '@/components/IconButton';
import { useLocale } from '@/components/localeContext';
import { Page } from '@/components/Page';
import { getMinutesBetween } from '@/domain/clock';
import { getArrivalInstant } from '@/domain/trip';
import { composeArrivalMessage, describeArrivalChange } from '@/domain/tripText';
import { useAppSelector } from '@/hooks/useAppStore';
import { useTextSharing } from '@/hooks/useTextSharing';
import type { TabStackScreenProps } from '@/screens/tabParamList';
import { selectCalculatedTrip } from '@/store/tripSelectors';

import { IncompleteTrip } from '../IncompleteTrip';
import type { CalculateParamList } from '../paramList';
import { FuelResultCard } from './FuelResultCard';
import { TimeCard } from './TimeCard';

export function ResultsScreen({
  navigation,
  route,
}: TabStackScreenProps<CalculateParamList, 'Results'>): ReactElement {
  const locale = useLocale();
  const shareText = useTextSharing();
  const trip = useAppSelector(selectCalculatedTrip);
  const goBack = (): void => navigation.goBack();
  if (!trip) {
    return (
      <Page title="Results" onBack={goBack}>
        <IncompleteTrip onEdit={() => navigation.popTo('Calculator')} />
      </Page>
    );
  }

  const arrival = getArrivalInstant(trip);
  const editedArrival = route.params?.editedArrival;
  return (
    <Page
      title="Results"
      onBack={goBack}
      action={
        <IconButton
          icon="share-outline"
          label="Share arrival"
          onPress={() => shareText(composeArrivalMessage(trip, locale))}
        />
      }
    >
      <ArrivalSign trip={trip} locale={locale} />
      {editedArrival !== undefined && (
        <Banner
          icon="time-outline"
          message={describeArrivalChange(getMinutesBetween(editedArrival, arrival))}
        />
      )}
      <TimeCard trip={trip} />
      <FuelResultCard trip={trip} />
      <Button
        icon="bar-chart-outline"
        label="Comparison chart"
        onPress={() => navigation.navigate('Chart')}
      />
      <Columns>
        <Button
          variant="secondary"
          icon="cafe-outline"
          label="Edit stops"
          onPress={() => navigation.popTo('Calculator', { editedArrival: arrival })}
        />
        <Button
          variant="secondary"
          icon="bookmark-outline"
          label="Save as note"
          onPress={() =>
            navigation.navigate('Notes', { screen: 'NoteEditor', params: { trip }, initial: false })
          }
        />
      </Columns>
    </Page>
  );
}
