import { getBarLabelInterval, getTableLayout } from './chartLayout';

const DAY_TRIP_ROW = { speed: '45', total: '17:37', difference: '+5:07' };
const YEAR_TRIP_ROW = { speed: '2.35', total: '8510:38', difference: '+5789:33' };

test.each([
  { width: 320, fontScale: 1, row: DAY_TRIP_ROW, isStacked: false },
  { width: 390, fontScale: 1.2, row: DAY_TRIP_ROW, isStacked: false },
  { width: 390, fontScale: 2, row: DAY_TRIP_ROW, isStacked: true },
  { width: 320, fontScale: 1, row: YEAR_TRIP_ROW, isStacked: true },
])(
  'isStacked is $isStacked for $row.total at width $width and font scale $fontScale',
  ({ row, isStacked, ...viewport }) => {
    expect(getTableLayout([row], viewport).isStacked).toBe(isStacked);
  },
);

test.each([
  { width: 390, fontScale: 1, label: '17:37', interval: 1 },
  { width: 390, fontScale: 2, label: '17:37', interval: 2 },
  { width: 320, fontScale: 2, label: '8510:38', interval: 3 },
])(
  'the label interval is $interval for $label at width $width and font scale $fontScale',
  ({ label, interval, ...viewport }) => {
    expect(getBarLabelInterval(Array(9).fill(label), viewport)).toBe(interval);
  },
);
