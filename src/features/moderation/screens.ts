import { ModerationScreen } from './screens/ModerationScreen';
import { ReportCaseScreen } from './screens/ReportCaseScreen';

export const moderationScreens = { Moderation: ModerationScreen, ReportCase: ReportCaseScreen };
