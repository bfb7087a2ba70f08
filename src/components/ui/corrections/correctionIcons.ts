import type { IconName } from '@/components/ui/primitives';
import type { CorrectionKind } from '@domain/moderation/correction';

export const CORRECTION_ICONS: Record<CorrectionKind, IconName> = {
  wrong_location: 'map-marker-question-outline',
  closed: 'store-off-outline',
  new_station: 'map-marker-plus-outline',
  other: 'pencil-outline',
};
