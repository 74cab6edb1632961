export const US_LOCALE = {
  decimalMark: '.',
  currencySymbol: '$',
  measurementSystem: 'us',
  uses24HourClock: true,
  isDayBeforeMonth: false,
  timeZone: 'America/Chicago',
};

export const GERMAN_LOCALE = {
  decimalMark: ',',
  currencySymbol: '€',
  measurementSystem: 'metric',
  uses24HourClock: true,
  isDayBeforeMonth: true,
  timeZone: 'Europe/Berlin',
};
