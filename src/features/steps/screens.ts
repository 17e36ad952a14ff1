import { StepsScreen } from './screens/StepsScreen';

export const stepScreens = { Steps: StepsScreen };
