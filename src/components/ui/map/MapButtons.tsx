import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, IconButton, Row } from '@/components/ui/primitives';
import { SPACING } from '@/constants/layout';
import { useAddStationAction } from '@/hooks/map/useAddStationAction';
import { useAppStore } from '@/hooks/useRuntime';
import type { Bounds } from '@domain/geo/bounds';
import { getBrowsedPosition } from '@domain/nearby/viewport';

/** Below this height the buttons sit side by side, which leaves room for the banners. */
const SHORT_WINDOW_HEIGHT = 700;

interface MapButtonsProps {
  viewport: Bounds | null;
  onLocate: () => void;
}

export function MapButtons({ viewport, onLocate }: MapButtonsProps): ReactNode {
  const { t } = useTranslation();
  const position = useAppStore('location', (state) => state.position);
  const addStation = useAddStationAction(getBrowsedPosition(viewport, position));
  const Stack = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? Row : Column;
  return (
    <Stack gap="sm" style={styles.buttons}>
      <IconButton
        icon="map-marker-plus-outline"
        variant="floating"
        accessibilityLabel={addStation.label}
        onPress={addStation.onPress}
      />
      <IconButton
        icon="crosshairs-gps"
        variant="floating"
        color="primaryText"
        accessibilityLabel={t('map.location.locate')}
        onPress={onLocate}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  buttons: { alignSelf: 'flex-end', marginVertical: SPACING.md, marginRight: SPACING.lg },
});
