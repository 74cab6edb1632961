import type { ReactElement } from 'react';

import { Page } from '@/components/Page';
import { useAppSelector } from '@/hooks/useAppStore';
import type { TabStackScreenProps } from '@/screens/tabParamList';
import { selectCalculatedTrip } from '@/store/tripSelectors';

import { IncompleteTrip } from '../IncompleteTrip';
import type { CalculateParamList } from '../paramList';
import { ExportButton } from './ExportButton';
import { SpeedComparison } from './SpeedComparison';

export function ChartScreen({
  navigation,
}: TabStackScreenProps<CalculateParamList, 'Chart'>): ReactElement {
  const trip = useAppSelector(selectCalculatedTrip);
  return (
    <Page
      title="Comparison chart"
      onBack={() => navigation.goBack()}
      action={trip && <ExportButton trip={trip} method="printDocument" />}
    >
      {trip ? (
        <>
          <SpeedComparison trip={trip} />
          <ExportButton trip={trip} method="sharePdf" />
        </>
      ) : (
        <IncompleteTrip onEdit={() => navigation.popTo('Calculator')} />
      )}
    </Page>
  );
}
