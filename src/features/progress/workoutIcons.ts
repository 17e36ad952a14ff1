import type { WorkoutType } from '@sorrel/domain';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Bike from 'lucide-react-native/icons/bike';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flower from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import Music from 'lucide-react-native/icons/music';
import Timer from 'lucide-react-native/icons/timer';
import Volleyball from 'lucide-react-native/icons/volleyball';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';

export const WORKOUT_ICONS: Record<WorkoutType, LucideIcon> = {
  walking: Footprints,
  running: Timer,
  cycling: Bike,
  swimming: WavesLadder,
  strength: Dumbbell,
  yoga: Flower,
  dance: Music,
  sport: Volleyball,
  other: Activity,
};
