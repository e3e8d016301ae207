import { useWindowDimensions } from 'react-native';

import { PageHeading } from '../../shared/components/PageHeading';

const MIN_LARGE_TITLE_WIDTH = 360;

/** A PageHeading with the largest title that fits the window without extra lines. */
export function OnboardingHeading(props) {
  const { width } = useWindowDimensions();
  return (
    <PageHeading variant={width >= MIN_LARGE_TITLE_WIDTH ? 'largeTitle' : 'title'} {...props} />
  );
}
