import type { OpenCourse } from '@pathlamp/domain/home';
import { leadingCourse } from '@pathlamp/domain/home/lead';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import { Entrance } from '@/components/ui/Entrance';
import { Grid } from '@/components/ui/Grid';
import { Section } from '@/components/ui/Section';
import { useToday } from '@/hooks/ui/useToday';
import { useT } from '@/lib/i18n';
import { LeadingCourseCard, OpenCourseCard } from './OpenCourseCard';

/** One course with all the weight, and the others quietly under it. */
export function ContinueLearning({ courses }: { courses: OpenCourse[] }) {
  const t = useT();
  const leading = leadingCourse(courses, useToday());
  if (!leading) return null;
  const others = courses.filter((open) => open !== leading);
  return (
    <Section title={t('home.continueLearning')} icon={CirclePlay}>
      <Entrance key={leading.id} index={0}>
        <LeadingCourseCard open={leading} />
      </Entrance>
      {others.length > 0 && (
        <Grid>
          {others.map((open) => (
            <OpenCourseCard key={open.id} open={open} />
          ))}
        </Grid>
      )}
    </Section>
  );
}
