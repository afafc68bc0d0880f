// A score that is being typed has `values`: each figure as text, with `capped`, `rx` and a load's `unit`.

export const FIGURES = ['rounds', 'scoreSec', 'reps', 'load', 'calories', 'meters'];

// An entry may lack the figures that its type does not use.
export const isTyped = (values, figures) => figures.some((figure) => values?.[figure]?.trim());

export const hasTypedFigure = (values) => isTyped(values, FIGURES);
