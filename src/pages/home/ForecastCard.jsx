export function ForecastCard() {
  return null;
}
