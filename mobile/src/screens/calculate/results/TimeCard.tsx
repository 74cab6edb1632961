import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { useLocale } from '@/components/localeContext';
import { Row } from '@/components/Row';
import { formatTime, formatWeekday } from '@/domain/clockFormat';
import { formatDuration } from '@/domain/duration';
import { formatSpeed } from '@/domain/quantityFormat';
import { getDepartureReading } from '@/domain/trip';
import type { CalculatedTrip } from '@/domain/tripRecords';
import { describeClockChange, describeStopCount } from '@/domain/tripText';

import { TripTimeline } from './TripTimeline';

export function TimeCard({ trip }: { trip: CalculatedTrip }): ReactElement {
  const locale = useLocale();
  const { input, result } = trip;
  const departure = getDepartureReading(input);
  const clockChange = describeClockChange(trip);
  return (
    <Card>
      <Row spread>
        <Figure label="Driving time" value={formatDuration(result.driveMin)} />
        <Figure label="Stop time" value={formatDuration(result.stopMin)} />
        <Figure label="Total trip time" value={formatDuration(result.totalMin)} />
      </Row>
      <TripTimeline {...trip} />
      <Row spread>
        <AppText variant="hint" color="hint">
          Leave {formatWeekday(departure)} {formatTime(departure, locale)}
        </AppText>
        <AppText variant="hint" color="hint">
          {describeStopCount(input.stopCount)} · {formatSpeed(input.speed, input.distanceUnit)}
        </AppText>
      </Row>
      {clockChange !== null && (
        <AppText variant="hint" color="label">
          {clockChange}
        </AppText>
      )}
    </Card>
  );
}
