import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useLocale } from '@/components/localeContext';
import { toClockReading } from '@/domain/clock';
import { formatDateTime } from '@/domain/clockFormat';
import { getZoneName } from '@/domain/timeZones';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectNow } from '@/store/deviceSlice';
import { useTheme } from '@/theme';

/** The preferences that the app takes from the device and has no setting for. */
export function RegionSummary(): ReactElement {
  const locale = useLocale();
  const now = useAppSelector(selectNow);
  const { isDark } = useTheme();
  const time = formatDateTime(toClockReading(now, locale.timeZone), locale);
  return (
    <ListGroup>
      <ListRow
        icon="time-outline"
        title="Date and time"
        detail={`${time} ${getZoneName(locale.timeZone, now)}`}
      />
      <ListRow icon="cash-outline" title="Currency" detail={locale.currencySymbol || 'Not set'} />
      <ListRow icon="contrast-outline" title="Appearance" detail={isDark ? 'Dark' : 'Light'} />
    </ListGroup>
  );
}
