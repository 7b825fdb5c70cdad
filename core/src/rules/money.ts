// The ISO 4217 exponents other than 2. Intl is not used, because its exponent differs between
// platforms and releases, which would change the value of a stored amount.
const CURRENCIES_BY_EXPONENT: [exponent: number, codes: string][] = [
  [0, 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF'],
  [3, 'BHD IQD JOD KWD LYD OMR TND'],
  [4, 'CLF UYW'],
];

function getExponent(currency: string): number {
  return CURRENCIES_BY_EXPONENT.find(([, codes]) => codes.includes(currency))?.[0] ?? 2;
}

// Creating a formatter is slow on Hermes.
const formatters = new Map<string, Intl.NumberFormat>();

/** Formats 3000 as "¥3,000", "$30.00" or "KWD 3.000". */
export function formatMoney(amountMinor: number, currency: string): string {
  const exponent = getExponent(currency);
  const formatter =
    formatters.get(currency) ??
    new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency,
      minimumFractionDigits: exponent,
      maximumFractionDigits: exponent,
    });
  formatters.set(currency, formatter);
  return formatter.format(amountMinor / 10 ** exponent);
}

/** Major units with a point and no symbol or grouping, for a text field or a CSV cell. */
export function formatMajorUnits(amountMinor: number, currency: string): string {
  const exponent = getExponent(currency);
  return (amountMinor / 10 ** exponent).toFixed(exponent);
}

// Each captures the whole part and the fraction. Groups of two digits are Indian: 1,00,000.
const DECIMAL_POINT_PATTERN = /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{2,3})*[, '’]\d{3})(?:\.(\d*))?$/;
const DECIMAL_COMMA_PATTERN = /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?$/;

function readMinorUnits(text: string, pattern: RegExp, exponent: number): number[] {
  const match = pattern.exec(text);
  if (!match || !/\d/.test(text)) return [];
  const [, wholePart = '', fraction = ''] = match;
  const isTooPrecise = exponent === 0 ? fraction !== '' : /[1-9]/.test(fraction.slice(exponent));
  if (isTooPrecise) return [];
  return [Number(wholePart.replace(/\D/g, '') + fraction.padEnd(exponent, '0').slice(0, exponent))];
}

/** Removes the currency's own code or symbol from either end. Another currency's stays. */
function removeCurrencyAffix(text: string, currency: string): string {
  // For example "£", or "CA$", which people type as "$".
  const symbol = formatMoney(0, currency).replace(/[\d.\s]+$/, '');
  const [, prefix = '', digits = '', suffix = ''] = /^([^\d.,]*)(.*?)([^\d.,]*)$/s.exec(text) ?? [];
  const affix = (prefix + suffix).trim().toUpperCase();
  const isOwnAffix = [currency, symbol, symbol.replace(/[A-Z]/g, '')].includes(affix);
  return isOwnAffix ? digits : text;
}

/**
 * Every amount in minor units that typed major units can mean, smallest first: none for invalid
 * text, and two when a separator could mark either decimals or thousands, as in "1,500".
 */
export function listAmountReadings(text: string, currency: string): number[] {
  const normalizedText = removeCurrencyAffix(text.normalize('NFKC').trim(), currency);
  const readings = [DECIMAL_POINT_PATTERN, DECIMAL_COMMA_PATTERN].flatMap((pattern) =>
    readMinorUnits(normalizedText, pattern, getExponent(currency)),
  );
  return [...new Set(readings)].sort((first, second) => first - second);
}
