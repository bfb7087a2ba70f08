import { SHEET_OPTIONS } from '@/app/navigation/sheetOptions';

import { FindStationScreen } from './FindStationScreen';
import { ModerateReportScreen } from './ModerateReportScreen';
import { ModerationScreen } from './ModerationScreen';
import { StationFormScreen } from './StationFormScreen';

export const moderationRoutes = {
  Moderation: ModerationScreen,
  ModerateReport: { screen: ModerateReportScreen, options: SHEET_OPTIONS },
  FindStation: FindStationScreen,
  StationForm: StationFormScreen,
};
