import { isAmbiguousNumber, readNumber } from './typed.js';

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

const shownDecimals = (priceMinor, currency) =>
  priceMinor % minorPerMajor(currency) === 0 ? 0 : currencyDecimals(currency);

/** "€139", "€139.50", "¥12,000". */
export const formatPrice = ({ priceMinor, currency }) => {
  const digits = shownDecimals(priceMinor, currency);
  const style = { style: 'currency', currency, minimumFractionDigits: digits, maximumFractionDigits: digits };
  return (priceMinor / minorPerMajor(currency)).toLocaleString('en', style);
};

/** The bare amount, for a form field. */
export const priceText = ({ priceMinor, currency }) =>
  (priceMinor / minorPerMajor(currency)).toFixed(shownDecimals(priceMinor, currency));

// Only the currency's own code and sign go, so "$139" is never taken for euros.
const amountOf = (text, currency) => {
  const sign = formatPrice({ priceMinor: 0, currency }).replace(/[\d\s]/g, '');
  return [currency, sign, sign.replace(/[A-Z]/g, '')]
    .reduce((typed, mark) => typed.replace(mark, ''), text.normalize('NFKC').toUpperCase())
    .trim()
    .replace(/[.,][-–—]+$/, '');
};

/** `{priceMinor}` from "139", "139,50" or "¥12,000", or else a `{problem}` that is fit to show. */
export const readPrice = (text, currency) => {
  const decimals = currencyDecimals(currency);
  const typed = amountOf(text, currency);
  if (isAmbiguousNumber(typed)) {
    const digits = typed.replace(/\D/, '');
    // Three digits after the mark are the thousands of a yen and the decimals of a dinar: minor units either way.
    return decimals === 2
      ? { problem: `That could be thousands or decimals. For thousands, type ${digits}` }
      : { priceMinor: Number(digits) };
  }

  const amount = readNumber(typed);
  if (amount === undefined || amount < 0) return { problem: 'Enter a price, or 0 for a free plan' };
  if (Number(amount.toFixed(decimals)) !== amount) {
    return { problem: `${currency} prices have ${decimals === 0 ? 'no' : `at most ${decimals}`} decimals` };
  }
  return { priceMinor: Math.round(amount * minorPerMajor(currency)) };
};
