import { SHEET_OPTIONS } from '@/app/navigation/sheetOptions';

import { ReportWaitScreen } from './ReportWaitScreen';
import { StationDetailScreen } from './StationDetailScreen';

export const stationRoutes = {
  StationDetail: { screen: StationDetailScreen, linking: 'stations/:stationId' },
  ReportWait: {
    screen: ReportWaitScreen,
    options: SHEET_OPTIONS,
    linking: 'stations/:stationId/report',
  },
};
