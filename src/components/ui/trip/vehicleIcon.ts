import type { IconName } from '@/components/ui/primitives';
import type { VehicleChoice } from '@/store/trip/tripDraftStore';

export function getVehicleIcon(choice: VehicleChoice | null): IconName {
  return choice?.kind === 'preset' && choice.presetId === 'rickshaw' ? 'rickshaw' : 'car-hatchback';
}
