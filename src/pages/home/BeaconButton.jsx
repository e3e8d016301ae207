export function BeaconButton() {
  return null;
}
