import type { Topic } from '@pathlamp/domain/courses';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Compass from 'lucide-react-native/icons/compass';
import Droplets from 'lucide-react-native/icons/droplets';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';

export const TOPIC_ICONS: Record<Topic, LucideIcon> = {
  foundations: Sprout,
  baptism: Droplets,
  leadership: Compass,
  theology: BookOpen,
  family: HeartHandshake,
  other: Sparkles,
};
