import type { MealSlot } from '@sorrel/domain';
import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';

import type { Tone } from '@/theme';

export const SLOT_APPEARANCE: Record<MealSlot, { icon: LucideIcon; tone: Tone }> = {
  breakfast: { icon: Sunrise, tone: 'accent' },
  lunch: { icon: Sun, tone: 'fat' },
  dinner: { icon: Moon, tone: 'protein' },
  snack: { icon: Apple, tone: 'primary' },
};
