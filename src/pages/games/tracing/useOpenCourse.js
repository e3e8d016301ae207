import { useNavigation } from '@react-navigation/native';

/** Returns `openCourse(course)`, the only way into a Tracing course. */
export function useOpenCourse() {
  const navigation = useNavigation();
  return course => navigation.navigate('Tracing', { level: course.level });
}
