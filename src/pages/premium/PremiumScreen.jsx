import { useWindowDimensions } from 'react-native';

import { PageHeading } from '../../shared/components/PageHeading';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { PremiumHero } from './PremiumHero';

const PRODUCT_NAME = 'Landfall Premium';
const MIN_HERO_HEIGHT_PER_WIDTH = 0.47;
const MIN_REMAINING_HEIGHT_FOR_HERO = 120;
// Below this, a fixed footer with a notice would leave no room for the content.
const MIN_FIXED_FOOTER_VIEWPORT_HEIGHT = 520;

/** The illustration fills the height that `contentHeight` leaves, or is omitted without enough. */
export function PremiumScreen({ title, description, contentHeight, footer, children }) {
  const { width, height, fontScale } = useWindowDimensions();
  const remainingHeight = height - contentHeight * fontScale;

  if (remainingHeight < MIN_REMAINING_HEIGHT_FOR_HERO) {
    const isFooterFixed = height / fontScale >= MIN_FIXED_FOOTER_VIEWPORT_HEIGHT;
    return (
      <Screen
        glow="violet"
        header={<ScreenHeader leadingButton="close" title={PRODUCT_NAME} />}
        footer={isFooterFixed && footer}
      >
        <PageHeading variant="headline" title={title} description={description} />
        {children}
        {!isFooterFixed && footer}
      </Screen>
    );
  }

  const heroHeight = Math.max(width * MIN_HERO_HEIGHT_PER_WIDTH, remainingHeight);

  return (
    <Screen
      header={<ScreenHeader leadingButton="close" />}
      hero={<PremiumHero width={width} height={Math.round(heroHeight)} />}
      footer={footer}
    >
      <PageHeading overline={PRODUCT_NAME} title={title} description={description} />
      {children}
    </Screen>
  );
}
