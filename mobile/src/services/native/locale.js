import { getCountry, getLocales, uses24HourClock, usesMetricSystem } from 'react-native-localize';

export const readLocale = () => ({
  language: getLocales()[0].languageCode,
  // The language has a country too, which need not be the phone's region.
  country: getCountry(),
  uses24HourClock: uses24HourClock(),
  usesMetricSystem: usesMetricSystem(),
});
