import signOf from 'currency-symbol-map';
import { memoised } from './files/memoised.js';
import { isAmbiguousNumber, readNumber, tidyNumber } from './typed.js';

// ISO 4217 by number of decimals. Intl is no source for these: phones and servers disagree on HUF, IDR and others.
const CODES_BY_DECIMALS = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF',
  2: `AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF CHF CNY COP CRC CUP
    CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ GYD HKD HNL HTG HUF IDR ILS INR IRR JMD KES
    KGS KHR KYD KZT LAK LBP LKR LRD LSL MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR
    NZD PAB PEN PGK PHP PKR PLN QAR RON RSD RUB SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SYP SZL THB TJS TMT
    TOP TRY TTD TWD TZS UAH USD UYU UZS VES WST XCD XCG YER ZAR ZMW ZWG`,
  3: 'BHD IQD JOD KWD LYD OMR TND',
};

const DECIMALS = new Map(
  Object.entries(CODES_BY_DECIMALS).flatMap(([decimals, codes]) =>
    codes.split(/\s+/).map((code) => [code, Number(decimals)]),
  ),
);

export const CURRENCIES = [...DECIMALS.keys()].sort();

const currencyDecimals = (currency) => DECIMALS.get(currency);

const ZONE_CURRENCIES = { 'Europe/London': 'GBP', 'Pacific/Auckland': 'NZD', Europe: 'EUR', Australia: 'AUD' };

/** What a box's first plan form starts with. */
export const likelyCurrency = (timeZone) =>
  ZONE_CURRENCIES[timeZone] ?? ZONE_CURRENCIES[timeZone.split('/')[0]] ?? 'USD';

const minorPerMajor = (currency) => 10 ** currencyDecimals(currency);

export const priceAmount = ({ priceMinor, currency }) => priceMinor / minorPerMajor(currency);

const shownDecimals = (priceMinor, currency) =>
  priceMinor % minorPerMajor(currency) === 0 ? 0 : currencyDecimals(currency);

// Making a format takes far longer than using one.
const priceFormat = memoised((_key, style) => new Intl.NumberFormat('en', style));

/** "€139", "€139.50", "¥12,000". */
export const formatPrice = ({ priceMinor, currency }) => {
  const digits = shownDecimals(priceMinor, currency);
  const style = { style: 'currency', currency, minimumFractionDigits: digits, maximumFractionDigits: digits };
  return priceFormat(currency + digits, style).format(priceAmount({ priceMinor, currency }));
};

/**
 * Three digits after a mark are the thousands of a yen. After a point they are the decimals of a dinar, except in Iraq,
 * where prices run to thousands. Anything else could be either.
 */
const isUnclear = (amount, currency) => {
  const decimals = currencyDecimals(currency);
  const isDinars = decimals === 3 && currency !== 'IQD' && amount.includes('.');
  return isAmbiguousNumber(amount) && decimals > 0 && !isDinars;
};

/** The bare amount, for a form field. */
export const priceText = ({ priceMinor, currency }) => {
  const amount = priceAmount({ priceMinor, currency }).toFixed(shownDecimals(priceMinor, currency));
  return isUnclear(amount, currency) ? `${amount}0` : amount;
};

// In everyday use beside the official sign.
const OTHER_SIGNS = { INR: 'Rs', CHF: 'Fr', JPY: '円', CNY: '元' };

// The point of "Rs.50" ends the sign.
const plain = (text) =>
  tidyNumber(text)
    .toUpperCase()
    .replace(/([\p{L}/])\./gu, '$1');

/** Only the currency's own code and signs go, so "$139" and "899 kr" are never taken for euros. */
const amountOf = (text, currency) => {
  const shown = formatPrice({ priceMinor: 0, currency }).replace('0', '');
  const signs = [currency, shown, signOf(currency), OTHER_SIGNS[currency]]
    .filter(Boolean)
    .map(plain)
    .flatMap((sign) => [sign, ...(sign.match(/\p{Sc}/u) ?? [])])
    .sort((one, other) => other.length - one.length);
  const withoutSigns = (end) => signs.reduce((rest, sign) => rest.replace(sign, ''), end);
  return plain(text)
    .replace(/^\D+|\D+$/g, withoutSigns)
    .trim()
    .replace(/[.,:/][-–—]+$/, '');
};

/** `{priceMinor}` from "139", "139,50", "899 kr" or "¥12,000", or else a `{problem}` that is fit to show. */
export const readPrice = (text, currency) => {
  const decimals = currencyDecimals(currency);
  const typed = amountOf(text, currency);
  if (isAmbiguousNumber(typed)) {
    const digits = typed.replace(/\D/, '');
    const orDecimals = decimals === 3 ? `. For decimals, type ${typed}0` : '';
    return isUnclear(typed, currency)
      ? { problem: `That could be thousands or decimals. For thousands, type ${digits}${orDecimals}` }
      : { priceMinor: Number(digits) };
  }
  if (/\d/.test(typed) && /[\p{L}\p{Sc}]/u.test(typed)) {
    return { problem: `Enter a price in ${currency}, or choose another currency` };
  }

  const amount = readNumber(typed);
  if (amount === undefined || amount < 0) return { problem: 'Enter a price, or 0 for a free plan' };
  if (Number(amount.toFixed(decimals)) !== amount) {
    return { problem: `${currency} prices have ${decimals === 0 ? 'no' : `at most ${decimals}`} decimals` };
  }
  return { priceMinor: Math.round(amount * minorPerMajor(currency)) };
};
