/** A member who chooses neither has the division null, and ranks only among everyone. */
export const DIVISIONS = ['women', 'men'];

export const byDivision = (valueOf) => Object.fromEntries(DIVISIONS.map((division) => [division, valueOf(division)]));

/** With no `division`, everyone is. */
export const isInDivision = (row, division) => !division || row.division === division;

/** The workout as it measures someone of `division`: by that division's bands, or else by its own. */
export const withBandsOf = (workout, division) => {
  const bands = workout.divisionBands?.[division];
  return bands ? { ...workout, bands } : workout;
};
