import { useNavigation } from '@react-navigation/native';

import { useIsPremium } from '../../../services/store/hooks/premiumHooks';

/** `openCourse(course)` is the only way into a Tracing course. A locked one opens the paywall. */
export function useOpenCourse() {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const isCourseLocked = course => course.isAdvanced && !isPremium;

  function openCourse(course) {
    if (isCourseLocked(course)) {
      navigation.navigate('Paywall');
    } else {
      navigation.navigate('Tracing', { level: course.level });
    }
  }

  return { openCourse, isCourseLocked };
}
