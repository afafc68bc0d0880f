import { escape } from '../mail/html.js';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

const textOf = (value) => {
  if (value instanceof Markup) return value.text;
  return Array.isArray(value) ? value.map(textOf).join('') : escape(value || '');
};

/** Only for what is in the source, never for anyone's text. */
export const trusted = (text) => new Markup(text);

/** A value is a string, which stays text, other `html`, or a list of them. A false or missing one leaves nothing. */
export const html = (parts, ...values) => trusted(String.raw({ raw: parts }, ...values.map(textOf)));
