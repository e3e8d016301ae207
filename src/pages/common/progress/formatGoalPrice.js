/** Omits the minor unit of a whole price: "$200", "$99.50". */
export function formatGoalPrice({ price, currency }, { formatMoney, formatWholeMoney }) {
  return Number.isInteger(price) ? formatWholeMoney(price, currency) : formatMoney(price, currency);
}
