import escapeHtml from 'escape-html';

import { CHART_PAGE_STYLES } from './chartPageStyles';
import { ACTUAL_SPEED_HELP, type ArrivalText, formatChartRow, isBaseRow } from './chartText';
import { formatFullDateTime } from './clockFormat';
import { describeDuration } from './duration';
import type { DeviceLocale } from './locale';
import { formatDistance, formatSpeed } from './quantityFormat';
import { getDepartureReading } from './trip';
import type { CalculatedTrip, ChartRow, TripInput } from './tripRecords';
import { describeClockChange, describeStopCount } from './tripText';
import { getTripTitle } from './tripTitle';
import { SPEED_LABELS } from './units';
import { describeOffset } from './zoneOffset';

function renderHeader({ input, result }: CalculatedTrip, locale: DeviceLocale): string {
  const stopTime = input.stopCount === 0 ? '' : `, ${describeDuration(result.stopMin)}`;
  const facts = Object.entries({
    Distance: formatDistance(input.distance, input.distanceUnit),
    'Planned speed': formatSpeed(input.speed, input.distanceUnit),
    Stops: describeStopCount(input.stopCount) + stopTime,
    'Departure, start zone': formatFullDateTime(getDepartureReading(input), locale),
  });
  return `<header>
    <p><span>Comparison chart</span><span>Thereby</span></p>
    <h1>${escapeHtml(getTripTitle(input))}</h1>
    <dl>${facts.map(([label, value]) => `<div><dt>${label}</dt><dd>${value}</dd></div>`).join('')}</dl>
  </header>`;
}

function renderArrival({ date, time }: ArrivalText): string {
  return `<td><small>${date}</small> <time>${time}</time></td>`;
}

function renderRow(row: ChartRow, input: TripInput, locale: DeviceLocale): string {
  const { speed, total, start, destination, difference } = formatChartRow(row, locale);
  const isBase = isBaseRow(row, input);
  return `<tr${isBase ? ' class="base"' : ''}>
    <th scope="row">${speed}${isBase ? ' <small>Plan</small>' : ''}</th>
    <td>${total}</td>
    ${renderArrival(start)}
    ${renderArrival(destination)}
    <td>${difference}</td>
  </tr>`;
}

/** A self-contained HTML document that fits one A4 or Letter page. */
export function renderChartPage(trip: CalculatedTrip, locale: DeviceLocale): string {
  const { input, result } = trip;
  const speedLabel = SPEED_LABELS[input.distanceUnit];
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Comparison chart</title>
  <style>${CHART_PAGE_STYLES}</style>
</head>
<body>
  ${renderHeader(trip, locale)}
  <table>
    <thead>
      <tr>
        <th>Speed <small>${speedLabel}</small></th>
        <th>Total time <small>h:mm, with stops</small></th>
        <th>Arrival <small>start zone</small></th>
        <th>Arrival <small>destination zone</small></th>
        <th>Difference <small>h:mm</small></th>
      </tr>
    </thead>
    <tbody>${result.chartRows.map((row) => renderRow(row, input, locale)).join('')}</tbody>
  </table>
  <small>${describeOffset(input.tzOffsetHours)} ${describeClockChange(trip) ?? ''}</small>
  <footer>
    <h2>Arrived?</h2>
    <p>${ACTUAL_SPEED_HELP}</p>
    <div class="blanks">
      <small>Actual arrival, start zone</small>
      <small>Actual average speed, ${speedLabel}</small>
    </div>
  </footer>
</body>
</html>`;
}
