import punycode from 'punycode.js';
import { z } from 'zod';
import { tidy } from './typed.js';

// Letter by letter, as domain names are folded: a whole word would end in another sigma.
const folded = (text) =>
  Array.from(tidy(text), (letter) => letter.toLowerCase())
    .join('')
    .normalize('NFC');

/** The domain may have letters of any script. The part before it may not, since most mail servers refuse them. */
export const isEmail = (address) =>
  z.regexes.email.test(address.replace(/@.*/, (domain) => domain.replace(/[\p{L}\p{M}]/gu, 'x')));

/** An "xn--" label in its own letters, unless it is not their proper encoding. */
const decoded = (label) => {
  try {
    const letters = folded(punycode.toUnicode(label));
    return punycode.toASCII(letters) === label && isEmail(`a@${letters}.example`) ? letters : label;
  } catch {
    return label;
  }
};

/** The one spelling that is stored: "Ana@xn--mller-kva.example" and "ana@MÜLLER.example" are "ana@müller.example". */
export const readEmail = (text) =>
  folded(text).replace(/@.*/, (domain) => `@${domain.slice(1).split(/[.。]/).map(decoded).join('.')}`);
