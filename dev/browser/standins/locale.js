export const readLocale = () => {
  const { language, region } = new Intl.Locale(navigator.language).maximize();
  const { hour12 } = new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions();
  return { language, country: region, uses24HourClock: !hour12, usesMetricSystem: region !== 'US' };
};
