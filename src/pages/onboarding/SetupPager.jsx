import { StyleSheet, View } from 'react-native';

import { FormScrollView } from '../../shared/components/FormScrollView';
import { Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { useNativeComponents } from '../../shared/hooks/useNativeComponents';
import { spacing } from '../../shared/theme';
import { SETUP_STEPS } from './setupSteps';

/**
 * `pager` is the result of `useStepPager`. A step depends on the answers before it, so it mounts
 * on its first visit, and swiping is disabled.
 */
export function SetupPager({ pager, form, scrollProps }) {
  const { PagerView } = useNativeComponents();

  return (
    <PagerView ref={pager.pagerRef} scrollEnabled={false} style={styles.fill}>
      {SETUP_STEPS.map(({ component: Step }, index) => (
        <View key={index} aria-hidden={index !== pager.stepIndex} style={styles.fill}>
          {index <= pager.maxVisitedIndex && (
            <FormScrollView {...scrollProps}>
              <Text variant="label" color="primary" style={styles.overline}>
                {`Pre-flight · ${index + 1} of ${SETUP_STEPS.length}`}
              </Text>
              <Stack gap="lg">
                <Step form={form} />
              </Stack>
            </FormScrollView>
          )}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overline: { marginVertical: spacing.sm },
});
