import { SHEET_OPTIONS } from '@/app/navigation/sheetOptions';

import { AddStationScreen } from './AddStationScreen';
import { FlagReportScreen } from './FlagReportScreen';
import { OwnCorrectionsScreen } from './OwnCorrectionsScreen';
import { SuggestCorrectionScreen } from './SuggestCorrectionScreen';

export const correctionRoutes = {
  AddStation: AddStationScreen,
  FlagReport: { screen: FlagReportScreen, options: SHEET_OPTIONS },
  OwnCorrections: OwnCorrectionsScreen,
  SuggestCorrection: SuggestCorrectionScreen,
};
