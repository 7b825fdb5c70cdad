import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMajorUnits, formatMoney, listAmountReadings } from '../src/rules/money';

test.each([
  ['JPY', '¥3,000'],
  ['KRW', '₩3,000'],
  ['USD', '$30.00'],
  ['GBP', '£30.00'],
  ['KWD', 'KWD\u00a03.000'],
])('3000 minor units of %s are %s', (currency, expected) => {
  expect(formatMoney(3000, currency)).toBe(expected);
});

test.each([
  ['30', 'USD', 3000],
  ['30.5', 'USD', 3050],
  ['30,50', 'USD', 3050],
  ['19.99', 'USD', 1999],
  ['.5', 'USD', 50],
  ['1,234.56', 'USD', 123456],
  ['1.234,56', 'EUR', 123456],
  [' 1 234,56 ', 'EUR', 123456],
  ['1,00,000', 'INR', 10000000],
  ['£30', 'GBP', 3000],
  ['30,50 €', 'EUR', 3050],
  ['$30', 'CAD', 3000],
  ['chf 30', 'CHF', 3000],
  ['3,000', 'JPY', 3000],
  ['３０００', 'JPY', 3000],
  ['3', 'KWD', 3000],
  ['0,250', 'KWD', 250],
])('"%s" in %s is %i minor units', (text, currency, expected) => {
  expect(listAmountReadings(text, currency)).toEqual([expected]);
});

test.each([
  ['1,500', 'GBP', [150, 150000]],
  ['30.000', 'EUR', [3000, 3000000]],
  ['1.234', 'KWD', [1234, 1234000]],
])('"%s" in %s can be read two ways', (text, currency, expected) => {
  expect(listAmountReadings(text, currency)).toEqual(expected);
});

test.each([
  ['', 'USD'],
  ['.', 'USD'],
  ['-5', 'USD'],
  ['1e3', 'USD'],
  ['€30', 'GBP'],
  ['-£30', 'GBP'],
  ['£3k', 'GBP'],
  ['0.001', 'USD'],
  ['1,2,3', 'USD'],
  ['30.5', 'JPY'],
])('"%s" is not an amount in %s', (text, currency) => {
  expect(listAmountReadings(text, currency)).toEqual([]);
});

test('any amount can be read back from its major units', () => {
  const amounts = fc.integer({ min: 1, max: 100_000_000_000 });
  const property = fc.property(
    amounts,
    fc.constantFrom('JPY', 'USD', 'KWD'),
    (amountMinor, currency) => {
      expect(listAmountReadings(formatMajorUnits(amountMinor, currency), currency)).toContain(
        amountMinor,
      );
    },
  );
  fc.assert(property, { seed: 2027 });
});
