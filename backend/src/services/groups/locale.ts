import type { LocaleOptions } from '@ripieno/core/contracts/groups';
import { FieldError } from '../../errors';

export function getLocaleOptions(): LocaleOptions {
  const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });
  return {
    timeZones: [...Intl.supportedValuesOf('timeZone'), 'UTC'],
    currencies: Intl.supportedValuesOf('currency').map((code) => ({
      code,
      name: currencyNames.of(code) ?? code,
    })),
  };
}

export function assertTimeZone(timeZone: string): void {
  try {
    // Unlike Intl.supportedValuesOf, the constructor accepts aliases such as Asia/Kolkata.
    new Intl.DateTimeFormat('en', { timeZone });
  } catch {
    throw new FieldError('timeZone', 'Choose a time zone from the list.');
  }
}

export function assertCurrency(currency: string): void {
  if (!Intl.supportedValuesOf('currency').includes(currency)) {
    throw new FieldError('currency', 'Choose a currency from the list.');
  }
}
