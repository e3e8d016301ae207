import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PageHeading } from '../../shared/components/PageHeading';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { useIsViewportShort } from '../../shared/hooks/useIsViewportShort';
import { PremiumHero } from './PremiumHero';

// Keeps the lander and the planet below the status bar.
const MIN_ARTWORK_HEIGHT_PER_WIDTH = 0.36;
// Below this, a fixed footer with a notice would leave no room for the content.
const MIN_FIXED_FOOTER_VIEWPORT_HEIGHT = 520;

/** The illustration grows to fill the height that `contentHeight` leaves. */
export function PremiumScreen({ title, description, contentHeight, footer, children }) {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isViewportShort = useIsViewportShort();
  const isFooterFixed = height / fontScale >= MIN_FIXED_FOOTER_VIEWPORT_HEIGHT;
  const heroHeight = Math.max(
    insets.top + width * MIN_ARTWORK_HEIGHT_PER_WIDTH,
    height - contentHeight * fontScale,
  );

  return (
    <Screen
      header={<ScreenHeader leadingButton="close" />}
      hero={<PremiumHero width={width} height={Math.round(heroHeight)} />}
      footer={isFooterFixed && footer}
    >
      <PageHeading
        overline="Landfall Premium"
        variant={isViewportShort ? 'subtitle' : 'title'}
        title={title}
        description={description}
      />
      {children}
      {!isFooterFixed && footer}
    </Screen>
  );
}
