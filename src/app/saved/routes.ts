import { SavedTripScreen } from './SavedTripScreen';
import { SavedVehicleScreen } from './SavedVehicleScreen';

export const savedRoutes = { SavedTrip: SavedTripScreen, SavedVehicle: SavedVehicleScreen };
