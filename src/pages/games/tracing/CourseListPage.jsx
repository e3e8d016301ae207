import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../shared/components/Card';
import { PageHeading } from '../../../shared/components/PageHeading';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { Section } from '../../../shared/components/Section';
import { Row, Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { ADVANCED_COURSES, BASIC_COURSES } from '../../../shared/content/tracingCourses';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { colors, radii, sizes, spacing } from '../../../shared/theme';
import { MS_PER_SECOND } from '../../../shared/utils/calendar';
import { StarRating } from '../StarRating';
import { formatStarCount } from '../starTexts';
import { useGameSummary } from '../useGameSummary';
import { CourseDrawing } from './CourseDrawing';
import { useOpenCourse } from './useOpenCourse';

function CourseCard({ course }) {
  const best = useGameSummary('tracing').bestByLevel[course.level];
  const { openCourse, isCourseLocked } = useOpenCourse();
  const { formatCount, formatNumber } = useFormatters();
  const isLocked = isCourseLocked(course);
  const starCount = best?.starCount ?? 0;
  const status = best
    ? `Best ${formatNumber(best.score)}`
    : formatCount(course.durationMs / MS_PER_SECOND, 'second');
  const label = `${course.name}, ${course.description}, ${status}, ${formatStarCount(starCount)}`;

  return (
    <Card
      aria-label={isLocked ? `${label}, needs Premium` : label}
      onPress={() => openCourse(course)}
      style={styles.card}
    >
      <View style={styles.preview}>
        <CourseDrawing course={course} isPreview />
      </View>
      <Stack fill gap="xs">
        {isLocked && (
          <Text variant="label" color="amber">
            Premium
          </Text>
        )}
        <Text variant="headline">{course.name}</Text>
        <Text variant="caption" color="textSecondary">
          {course.description}
        </Text>
        <Row wrap gap="sm">
          <StarRating starCount={starCount} />
          <Text variant="captionStrong" color={best ? 'text' : 'textSecondary'}>
            {status}
          </Text>
        </Row>
      </Stack>
      {isLocked ? (
        <Lock size={sizes.smallIcon} color={colors.amber} />
      ) : (
        <ChevronRight size={sizes.smallIcon} color={colors.textSecondary} />
      )}
    </Card>
  );
}

export function CourseListPage() {
  return (
    <Screen glow="violet" header={<ScreenHeader title="Tracing" />}>
      <PageHeading
        title="Pick a course"
        description="Stay inside the ring to build a combo. Its center scores double."
      />
      {BASIC_COURSES.map(course => (
        <CourseCard key={course.level} course={course} />
      ))}
      <Section title="Advanced">
        {ADVANCED_COURSES.map(course => (
          <CourseCard key={course.level} course={course} />
        ))}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
  preview: { width: '26%', height: 96, borderRadius: radii.sm, backgroundColor: colors.background },
});
