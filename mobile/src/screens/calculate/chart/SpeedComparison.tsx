import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import { AppText } from '@/components/AppText';
import { useLocale } from '@/components/localeContext';
import { type ActualArrival, calculateActualSpeed } from '@/domain/actualSpeed';
import { describeChartRow, formatChartRow, isBaseRow } from '@/domain/chartText';
import type { CalculatedTrip } from '@/domain/tripRecords';

import { ActualArrivalCard } from './ActualArrivalCard';
import { ActualArrivalPrompt } from './ActualArrivalPrompt';
import { BarChart } from './BarChart';
import { BarChartCard } from './BarChartCard';
import { ChartTable } from './ChartTable';

/** The bars, the table and "Arrived?", which share one selected speed. */
export function SpeedComparison(props: { trip: CalculatedTrip }): ReactElement {
  // Deferred, so that the increment field shows a keystroke before all nine rows re-render.
  const trip = useDeferredValue(props.trip);
  const locale = useLocale();
  const [tappedSpeed, setTappedSpeed] = useState<number | null>(null);
  const [arrival, setArrival] = useState<ActualArrival | null>(null);
  const { input, result } = trip;

  const { actualSpeed, error } = arrival ? calculateActualSpeed(trip, arrival) : {};
  // A new increment can remove the tapped speed from the chart.
  const selectedRow =
    result.chartRows.find((row) => row.speed === tappedSpeed) ??
    actualSpeed?.closestRow ??
    result.chartRows.find((row) => isBaseRow(row, input));
  // Memoized, so that a selection re-renders only the two bars and rows that it changes.
  const items = useMemo(
    () =>
      result.chartRows.map((row) => ({
        row,
        text: formatChartRow(row, locale),
        isBase: isBaseRow(row, input),
      })),
    [input, result, locale],
  );
  const viewProps = {
    items,
    unit: input.distanceUnit,
    selectedRow,
    closestRow: actualSpeed?.closestRow,
    onSelect: setTappedSpeed,
  };

  function changeArrival(changedArrival: ActualArrival | null): void {
    setArrival(changedArrival);
    setTappedSpeed(null);
  }

  return (
    <>
      <BarChartCard input={input}>
        <BarChart {...viewProps} />
        <AppText variant="hint" color="label" aria-live="polite">
          {selectedRow && describeChartRow(selectedRow, input)}
        </AppText>
      </BarChartCard>
      <ChartTable {...viewProps} />
      {arrival ? (
        <ActualArrivalCard
          trip={trip}
          arrival={arrival}
          actualSpeed={actualSpeed}
          error={error}
          onChange={changeArrival}
        />
      ) : (
        <ActualArrivalPrompt trip={trip} onPick={changeArrival} />
      )}
    </>
  );
}
