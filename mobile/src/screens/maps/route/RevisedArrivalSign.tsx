import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { GuideSign } from '@/components/GuideSign';
import { useLocale } from '@/components/localeContext';
import { SignTime } from '@/components/SignTime';
import type { Itinerary } from '@/domain/itinerary';
import { reviseArrival } from '@/domain/revisedArrival';
import { describeDelay, splitDistance } from '@/domain/routeText';
import { describeStopCount } from '@/domain/tripText';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectNow } from '@/store/deviceSlice';

interface RevisedArrivalSignProps {
  itinerary: Itinerary;
  position: number;
}

export function RevisedArrivalSign({ itinerary, position }: RevisedArrivalSignProps): ReactElement {
  const locale = useLocale();
  const now = useAppSelector(selectNow);
  const { arrival, delayMin, remainingStopCount } = reviseArrival(itinerary, position, now);
  const { remaining } = splitDistance(itinerary, position);
  const isLate = delayMin !== null && delayMin > 0;
  return (
    <>
      <GuideSign>
        <AppText variant="heading" color="onSign">
          {`${remaining} and ${describeStopCount(remainingStopCount).toLowerCase()} to go`}
        </AppText>
        <SignTime
          lead="Now there by"
          reading={arrival.reading}
          zoneLabel={arrival.zoneName}
          locale={locale}
        />
      </GuideSign>
      <Banner
        icon="time-outline"
        tone={isLate ? 'warning' : 'info'}
        message={describeDelay(itinerary, delayMin, locale)}
      />
    </>
  );
}
