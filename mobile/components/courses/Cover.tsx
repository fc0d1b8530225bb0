import type { Course } from '@pathlamp/domain/courses';
import { defaultCoverOf } from '@pathlamp/domain/covers/art';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Ornament } from '@/components/ui/Ornament';
import { Photo } from '@/components/ui/Photo';
import { TOPIC_GRADIENTS } from '@/constants/theme';
import { TOPIC_ICONS } from '@/constants/topics';
import { useMediaSource } from '@/hooks/media/useMediaSource';
import { DrawnCover } from './DrawnCover';

/** A course that is yet to be saved has no id. */
type CoverOf = Pick<Course, 'topic' | 'coverKey'> & { id: string | undefined };

const EMBLEMS = {
  thumb: { size: 26, place: 'left-1/2 top-1/2' },
  card: { size: 44, place: 'right-[20%] top-[34%]' },
  hero: { size: 72, place: 'right-[22%] top-[34%]' },
  stage: { size: 30, place: 'right-[10%] top-[18%]' },
};

function Halo({ diameter }: { diameter: number }) {
  return <View className="absolute rounded-full bg-glass" style={{ width: diameter, height: diameter }} />;
}

/** Fills its parent with a course's picture, over its topic's emblem. Without a picture it gets a drawing of its own. */
export function Cover({ course, size }: { course: CoverOf; size: keyof typeof EMBLEMS }) {
  const picture = useMediaSource(course.coverKey, size === 'thumb' || size === 'card' ? 'small' : undefined);
  const emblem = EMBLEMS[size];
  if (course.id && !course.coverKey) {
    return (
      <View aria-hidden className="absolute inset-0 overflow-hidden">
        <DrawnCover {...defaultCoverOf(course.id)} />
      </View>
    );
  }
  return (
    <View aria-hidden className="absolute inset-0 overflow-hidden">
      <LinearGradient
        colors={TOPIC_GRADIENTS[course.topic]}
        start={[0, 0]}
        end={[1, 1]}
        style={StyleSheet.absoluteFill}
      />
      <View className={`absolute h-0 w-0 items-center justify-center ${emblem.place}`}>
        <Halo diameter={emblem.size * 4.4} />
        <Halo diameter={emblem.size * (size === 'thumb' ? 1.7 : 2.4)} />
        <View className="absolute">
          <Icon as={TOPIC_ICONS[course.topic]} tone="cream" size={emblem.size} weight={1.4} />
        </View>
      </View>
      {picture && <Photo source={picture} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

export function CoverThumb({ course, size = 64 }: { course: CoverOf; size?: number }) {
  return (
    <Ornament className="overflow-hidden rounded-input" style={{ width: size, height: size }}>
      <Cover course={course} size="thumb" />
    </Ornament>
  );
}
