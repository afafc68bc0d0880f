// A phrase is a sentence that does not know its reader yet: a list of text and of values such as { time: '18:00' },
// each under the name of its format. It is plain data, so it can be stored and sent.

/** A template tag. Text and other phrases can stand among its values. */
export const phrase = (texts, ...values) =>
  texts
    .flatMap((text, index) => [text].concat(values[index] ?? []))
    .map((piece) => (typeof piece === 'object' ? piece : String(piece)))
    .filter(Boolean);

const wordPiece = (piece, formats) => {
  if (typeof piece === 'string') return piece;
  const [[format, value]] = Object.entries(piece);
  // A newer server may name a format that this app lacks.
  return formats[format]?.(value) ?? value;
};

export const wordPhrase = (pieces, formats) => pieces.map((piece) => wordPiece(piece, formats)).join('');

/** "on 19 Mar" or "from 19 Mar to 2 Apr" */
export const spanPhrase = ({ from, to }) =>
  from === to ? phrase`on ${{ dayMonth: from }}` : phrase`from ${{ dayMonth: from }} to ${{ dayMonth: to }}`;
