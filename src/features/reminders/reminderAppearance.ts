import type { ReminderTopic } from '@sorrel/domain';
import type { LucideIcon } from 'lucide-react-native';
import Droplet from 'lucide-react-native/icons/droplet';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';

import { SLOT_APPEARANCE } from '@/components';
import type { Tone } from '@/theme';

export const REMINDER_APPEARANCE: Record<ReminderTopic, { icon: LucideIcon; tone: Tone }> = {
  water: { icon: Droplet, tone: 'water' },
  breakfast: SLOT_APPEARANCE.breakfast,
  lunch: SLOT_APPEARANCE.lunch,
  dinner: SLOT_APPEARANCE.dinner,
  steps: { icon: Footprints, tone: 'accent' },
  workout: { icon: Dumbbell, tone: 'primary' },
};
