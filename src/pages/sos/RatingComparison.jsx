import { StyleSheet, View } from 'react-native';

import { CravingPeak } from '../../shared/components/landscape/heroArtwork';
import { LandscapeHero } from '../../shared/components/landscape/LandscapeHero';
import { spacing } from '../../shared/theme';

function describeChange(before, after) {
  if (before === null) {
    return 'Compare before and now.';
  }
  if (after === null) {
    return 'And how strong is it now?';
  }
  if (after === before) {
    return after === 0 ? 'Calm before and calm now.' : 'No change yet. Some take longer.';
  }
  return after < before
    ? `Down ${before - after} since you started.`
    : `Up ${after - before}. Some peak before they ease.`;
}

/** Draws the ratings `before` and `after` as peaks, each above its segment in SessionRatings. */
export function RatingComparison({ title, before, after }) {
  return (
    <View style={styles.hero}>
      <LandscapeHero
        title={title}
        message={describeChange(before, after)}
        artwork={
          <>
            <CravingPeak x={108} intensity={before} />
            <CravingPeak x={282} intensity={after} />
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps each segment close to its peak.
  hero: { marginBottom: -spacing.md },
});
