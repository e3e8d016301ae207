export function MissionCard() {
  return null;
}
