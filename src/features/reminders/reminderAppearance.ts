import type { ReminderTopic } from '@sorrel/domain';
import type { LucideIcon } from 'lucide-react-native';
import Coffee from 'lucide-react-native/icons/coffee';
import Droplet from 'lucide-react-native/icons/droplet';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';

import type { Tone } from '@/theme';

export const REMINDER_APPEARANCE: Record<ReminderTopic, { icon: LucideIcon; tone: Tone }> = {
  water: { icon: Droplet, tone: 'water' },
  breakfast: { icon: Coffee, tone: 'fat' },
  lunch: { icon: Sun, tone: 'carbs' },
  dinner: { icon: Moon, tone: 'protein' },
  steps: { icon: Footprints, tone: 'accent' },
  workout: { icon: Dumbbell, tone: 'primary' },
};
