export function FeatureLinks() {
  return null;
}
