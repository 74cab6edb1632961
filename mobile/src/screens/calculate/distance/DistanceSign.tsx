import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { GuideSign } from '@/components/GuideSign';
import { SignFigure } from '@/components/SignFigure';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { RouteEstimate } from '@/domain/route';
import { formatMeters, describeRouterTime, SAME_PLACE_MESSAGE } from '@/domain/routeText';
import { useDraft } from '@/hooks/useDraft';

export function DistanceSign({ route }: { route: RouteEstimate }): ReactElement {
  const unit = useDraft((draft) => draft.distanceUnit);
  const { start, end } = route.endpoints;
  const distance = formatMeters(route.distanceMeters, unit);
  const label = `Distance by road: ${distance} ${unit}`;
  useAnnouncement(label);
  return (
    <GuideSign>
      <AppText variant="heading" color="onSign" numberOfLines={2}>
        {end.location.label}
      </AppText>
      <SignFigure
        aria-label={label}
        lead={`From ${start.location.label}`}
        value={distance}
        suffix={unit}
        caption={route.distanceMeters === 0 ? SAME_PLACE_MESSAGE : describeRouterTime(route)}
      />
    </GuideSign>
  );
}
