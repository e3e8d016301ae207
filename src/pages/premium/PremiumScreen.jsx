import { useWindowDimensions } from 'react-native';

import { PageHeading } from '../../shared/components/PageHeading';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { PremiumHero } from './PremiumHero';

const MIN_HERO_HEIGHT_PER_WIDTH = 0.47;

/** The illustration fills the part of the window that `contentHeight` leaves. */
export function PremiumScreen({ title, description, contentHeight, footer, children }) {
  const { width, height, fontScale } = useWindowDimensions();
  const heroHeight = Math.max(
    width * MIN_HERO_HEIGHT_PER_WIDTH,
    height - contentHeight * fontScale,
  );

  return (
    <Screen
      header={<ScreenHeader leadingButton="close" />}
      hero={<PremiumHero width={width} height={Math.round(heroHeight)} />}
      footer={footer}
    >
      <PageHeading overline="Landfall Premium" title={title} description={description} />
      {children}
    </Screen>
  );
}
