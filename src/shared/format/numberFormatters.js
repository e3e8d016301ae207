import { weakMapMemoize } from 'reselect';

import { UNIT_NAMES } from '../content/unitNames';
import { toDecimalText } from './parseDecimal';

/** Returns number formatters for `languageTag`. Intl instances are cached: each is costly. */
export function createNumberFormatters({ languageTag }) {
  const getDecimalFormat = weakMapMemoize(
    maximumFractionDigits => new Intl.NumberFormat(languageTag, { maximumFractionDigits }),
  );
  const getCurrencyFormat = weakMapMemoize(
    currency => new Intl.NumberFormat(languageTag, { style: 'currency', currency }),
  );
  const getWholeCurrencyFormat = weakMapMemoize(
    currency =>
      new Intl.NumberFormat(languageTag, {
        style: 'currency',
        currency,
        minimumFractionDigits: 0,
        maximumFractionDigits: 0,
      }),
  );

  function formatNumber(value, maximumFractionDigits = 1) {
    return getDecimalFormat(maximumFractionDigits).format(value);
  }

  /** "1 day", "1,200 days". */
  function formatCount(count, singular, plural = `${singular}s`) {
    const countText = formatNumber(count);
    return `${countText} ${countText === formatNumber(1) ? singular : plural}`;
  }

  return {
    formatNumber,
    formatCount,
    /** "3 pouches", "1.5 ml". */
    formatAmount: (amount, unit) =>
      formatCount(amount, UNIT_NAMES[unit].singular, UNIT_NAMES[unit].plural),
    /** "Day 12", "Day −9", with a no-break space. */
    formatDayNumber: dayNumber =>
      `Day\u00A0${dayNumber < 0 ? '−' : ''}${formatNumber(Math.abs(dayNumber))}`,
    /** Formats `value` as the text of a NumberField: ungrouped, with a decimal point or comma. */
    formatInputNumber: value =>
      formatNumber(0.5).includes(',')
        ? toDecimalText(value).replace('.', ',')
        : toDecimalText(value),
    formatPercent: fraction => `${formatNumber(fraction * 100, 0)}%`,
    /** Rounds to the minor unit of `currency`: "$86.40", "¥580". */
    formatMoney: (amount, currency) => getCurrencyFormat(currency).format(amount),
    formatWholeMoney: (amount, currency) => getWholeCurrencyFormat(currency).format(amount),
  };
}
