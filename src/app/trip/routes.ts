import { SHEET_OPTIONS } from '@/app/navigation/sheetOptions';

import { EndpointSearchScreen } from './EndpointSearchScreen';
import { PlanScreen } from './PlanScreen';
import { ReplanScreen } from './ReplanScreen';
import { UnsavedVehicleScreen } from './UnsavedVehicleScreen';
import { VehiclePickerScreen } from './VehiclePickerScreen';

export const tripRoutes = {
  EndpointSearch: EndpointSearchScreen,
  Plan: PlanScreen,
  Replan: { screen: ReplanScreen, options: SHEET_OPTIONS },
  UnsavedVehicle: UnsavedVehicleScreen,
  VehiclePicker: VehiclePickerScreen,
};
