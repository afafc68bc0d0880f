// An amount is any object with a `value` and its `unit`. It is kept as typed and converted only to compare or show.

// Each unit that converts: what it measures, and its size in kilograms or centimetres.
const SIZES = { kg: ['mass', 1], lb: ['mass', 0.45359237], cm: ['length', 1], in: ['length', 2.54] };

const sizeOf = (unit) => SIZES[unit]?.[1] ?? 1;

export const dimensionOf = (unit) => SIZES[unit]?.[0] ?? unit;

export const rounded = (value, decimals) => Number(value.toFixed(decimals));

/** A number by which amounts of one dimension can be compared. */
export const magnitudeOf = ({ value, unit }) => value * sizeOf(unit);

/** As typed in its own unit; otherwise to one decimal, or two where one would leave nothing. */
export const valueIn = (amount, unit) => {
  if (amount.unit === unit) return amount.value;
  const exact = magnitudeOf(amount) / sizeOf(unit);
  return rounded(exact, 1) || rounded(exact, 2);
};

/** The amount as someone who chose `weightUnit` reads it. */
export const inPreferredUnit = (amount, weightUnit) => {
  const unit = dimensionOf(amount.unit) === 'mass' ? weightUnit : amount.unit;
  return { value: valueIn(amount, unit), unit };
};

/** From one amount to another in `unit`, so that it agrees with the two figures on screen. */
export const changeIn = (from, to, unit) => rounded(valueIn(to, unit) - valueIn(from, unit), 2);
