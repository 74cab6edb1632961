import { useLocale } from '@/components/localeContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectSettings } from '@/store/defaultsSlice';

import { buildAverageSpeedGuide } from './averageSpeedGuide';
import { buildDrivingFasterGuide } from './drivingFasterGuide';
import type { Guide, GuideId } from './guide';
import { buildTimeZonesGuide } from './timeZonesGuide';

export function useGuides(): Record<GuideId, Guide> {
  const options = { unit: useAppSelector(selectSettings).defaultUnit, locale: useLocale() };
  return {
    averageSpeed: buildAverageSpeedGuide(options),
    drivingFaster: buildDrivingFasterGuide(options),
    timeZones: buildTimeZonesGuide(options),
  };
}
