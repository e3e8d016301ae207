/**
 * Currencies by ISO 4217 code, in order of `name`. `maximumPrice` is far above the price of any
 * package, so a higher entry is a typing error such as a missing decimal separator.
 */
const CURRENCIES = {
  ARS: { name: 'Argentine peso', maximumPrice: 1_000_000 },
  AUD: { name: 'Australian dollar', maximumPrice: 1000 },
  BDT: { name: 'Bangladeshi taka', maximumPrice: 100_000 },
  BRL: { name: 'Brazilian real', maximumPrice: 10_000 },
  GBP: { name: 'British pound', maximumPrice: 500 },
  CAD: { name: 'Canadian dollar', maximumPrice: 500 },
  CLP: { name: 'Chilean peso', maximumPrice: 1_000_000 },
  CNY: { name: 'Chinese yuan', maximumPrice: 10_000 },
  COP: { name: 'Colombian peso', maximumPrice: 10_000_000 },
  CZK: { name: 'Czech koruna', maximumPrice: 10_000 },
  DKK: { name: 'Danish krone', maximumPrice: 5000 },
  EGP: { name: 'Egyptian pound', maximumPrice: 100_000 },
  EUR: { name: 'Euro', maximumPrice: 500 },
  HKD: { name: 'Hong Kong dollar', maximumPrice: 5000 },
  HUF: { name: 'Hungarian forint', maximumPrice: 100_000 },
  ISK: { name: 'Icelandic króna', maximumPrice: 100_000 },
  INR: { name: 'Indian rupee', maximumPrice: 100_000 },
  IDR: { name: 'Indonesian rupiah', maximumPrice: 10_000_000 },
  ILS: { name: 'Israeli shekel', maximumPrice: 5000 },
  JPY: { name: 'Japanese yen', maximumPrice: 100_000 },
  KES: { name: 'Kenyan shilling', maximumPrice: 100_000 },
  MYR: { name: 'Malaysian ringgit', maximumPrice: 5000 },
  MXN: { name: 'Mexican peso', maximumPrice: 10_000 },
  TWD: { name: 'New Taiwan dollar', maximumPrice: 10_000 },
  NZD: { name: 'New Zealand dollar', maximumPrice: 1000 },
  NGN: { name: 'Nigerian naira', maximumPrice: 1_000_000 },
  NOK: { name: 'Norwegian krone', maximumPrice: 5000 },
  PKR: { name: 'Pakistani rupee', maximumPrice: 100_000 },
  PHP: { name: 'Philippine peso', maximumPrice: 100_000 },
  PLN: { name: 'Polish złoty', maximumPrice: 5000 },
  RON: { name: 'Romanian leu', maximumPrice: 5000 },
  SAR: { name: 'Saudi riyal', maximumPrice: 5000 },
  SGD: { name: 'Singapore dollar', maximumPrice: 500 },
  ZAR: { name: 'South African rand', maximumPrice: 10_000 },
  KRW: { name: 'South Korean won', maximumPrice: 1_000_000 },
  SEK: { name: 'Swedish krona', maximumPrice: 5000 },
  CHF: { name: 'Swiss franc', maximumPrice: 500 },
  THB: { name: 'Thai baht', maximumPrice: 10_000 },
  TRY: { name: 'Turkish lira', maximumPrice: 100_000 },
  AED: { name: 'UAE dirham', maximumPrice: 5000 },
  UAH: { name: 'Ukrainian hryvnia', maximumPrice: 100_000 },
  USD: { name: 'US dollar', maximumPrice: 500 },
  VND: { name: 'Vietnamese dong', maximumPrice: 10_000_000 },
};

export const CURRENCY_CODES = Object.keys(CURRENCIES);

const UNLISTED_MAXIMUM_PRICE = 100_000_000;

export function getMaximumPrice(currency) {
  return CURRENCIES[currency]?.maximumPrice ?? UNLISTED_MAXIMUM_PRICE;
}

/** Returns picker options that start with `preferredCurrencies`, whether or not those are listed. */
export function listCurrencyOptions(preferredCurrencies) {
  const codes = new Set([...preferredCurrencies, ...CURRENCY_CODES]);
  return Array.from(codes, code => ({
    value: code,
    label: code in CURRENCIES ? `${CURRENCIES[code].name} (${code})` : code,
  }));
}
