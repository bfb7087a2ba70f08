import { SHEET_OPTIONS } from '@/app/navigation/sheetOptions';

import { MapSearchScreen } from './MapSearchScreen';
import { StationChoiceScreen } from './StationChoiceScreen';

export const mapRoutes = {
  MapSearch: MapSearchScreen,
  StationChoice: { screen: StationChoiceScreen, options: SHEET_OPTIONS },
};
