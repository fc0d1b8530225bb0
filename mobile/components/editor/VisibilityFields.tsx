import { type Course, VISIBILITIES, type Visibility } from '@pathlamp/domain/courses';
import Archive from 'lucide-react-native/icons/archive';
import Church from 'lucide-react-native/icons/church';
import Globe from 'lucide-react-native/icons/globe';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Send from 'lucide-react-native/icons/send';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { ToggleRow } from '@/components/ui/ToggleRow';
import type { DraftForm } from '@/hooks/editor/useDraftForm';
import { t, useT } from '@/lib/i18n';
import type { CourseValues } from './courseValues';

const ICONS = { draft: PencilLine, church: Church, public: Globe };

function audienceOf(visibility: Visibility, { churchName }: Course) {
  if (visibility === 'draft')
    return t(churchName ? 'editor.visibility.forLeaders' : 'editor.visibility.forAuthor');
  return visibility === 'church'
    ? t('editor.visibility.forMembers', { churchName: churchName ?? '' })
    : t('editor.visibility.forAnyone');
}

interface VisibilityFieldsProps {
  course: Course;
  draft: DraftForm<CourseValues>;
  locked: boolean;
}

export function VisibilityFields({ course, draft: { form, values }, locked }: VisibilityFieldsProps) {
  const t = useT();
  const offered = { draft: true, church: course.churchId !== null, public: course.copiedFrom === null };
  const narrows = VISIBILITIES.indexOf(values.visibility) < VISIBILITIES.indexOf(course.visibility);
  return (
    <Section title={t('editor.visibility.question')} icon={Send}>
      {course.archived && <Notice tone="idle" icon={Archive} message={t('editor.visibility.archived')} />}
      <View role="radiogroup" aria-label={t('editor.parts.visibility')} className="gap-2">
        {VISIBILITIES.filter((visibility) => offered[visibility]).map((visibility) => (
          <ChoiceCard
            key={visibility}
            icon={ICONS[visibility]}
            title={t(`editor.visibility.${visibility}`)}
            detail={audienceOf(visibility, course)}
            chosen={values.visibility === visibility}
            disabled={locked}
            onPress={() => form.setValue('visibility', visibility)}
          />
        ))}
      </View>
      {!offered.public && <Text variant="meta">{t('editor.visibility.copy')}</Text>}
      {values.visibility === 'public' && (
        <Card>
          <ToggleRow
            title={t('editor.visibility.copies')}
            detail={t('editor.visibility.copiesHelp')}
            value={values.allowsCopies}
            disabled={locked}
            onChange={(allowed) => form.setValue('allowsCopies', allowed)}
          />
        </Card>
      )}
      {narrows && course.learnerCount > 0 && (
        <Notice
          icon={Users}
          message={t(values.visibility === 'draft' ? 'editor.impact.withdraw' : 'editor.impact.membersOnly', {
            count: course.learnerCount,
          })}
        />
      )}
    </Section>
  );
}
