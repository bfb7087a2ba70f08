import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip, Column, Icon, Text, ThemedMap } from '@/components/ui/primitives';
import { RADIUS, SPACING } from '@/constants/layout';
import { useFormPosition } from '@/hooks/corrections/useFormPosition';
import { useLocateAction } from '@/hooks/corrections/useLocateAction';
import { usePinMap } from '@/hooks/corrections/usePinMap';
import { createStyleHook } from '@/hooks/useTheme';
import type { Coordinates } from '@domain/geo/coordinates';

interface PinPickerProps {
  /** Where the map opens if the form has no position. The pin is unplaced until it leaves there. */
  fallbackCenter?: Coordinates;
  /** Makes the map ignore touches until "Move pin" is pressed, so scrolling cannot move the pin. */
  isInitiallyLocked?: boolean;
}

const MAP_HEIGHT_RATIO = 0.38;
const PIN_SIZE = 48;
/** The tip of the `map-marker` glyph is 22/24 of the way down its box. */
const PIN_TIP_OFFSET = PIN_SIZE * (22 / 24 - 1 / 2);

/** A map that is dragged under a fixed pin. Sets `lat` and `lng` of the enclosing form. */
export function PinPicker({
  fallbackCenter,
  isInitiallyLocked = false,
}: PinPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const height = useWindowDimensions().height * MAP_HEIGHT_RATIO;
  const { position, isInvalid } = useFormPosition();
  const [isLocked, setIsLocked] = useState(isInitiallyLocked);
  const { mapProps, movePin } = usePinMap(!isLocked, fallbackCenter);
  const { locateUser, isLocating } = useLocateAction(movePin);
  const isUnplaced = isInvalid || !(position ?? fallbackCenter);
  const instruction = t(isUnplaced ? 'corrections.pin.unplaced' : 'corrections.pin.hint');

  return (
    <Column gap="xs">
      <Text variant="label" color={isInvalid ? 'errorText' : 'textMuted'} aria-live="polite">
        {isLocked ? t('corrections.pin.label') : instruction}
      </Text>
      <View style={[styles.frame, { height }, isInvalid && styles.invalid]}>
        <ThemedMap {...mapProps} />
        <Column align="center" justify="center" style={[StyleSheet.absoluteFill, styles.pin]}>
          <Icon name="map-marker" size={PIN_SIZE} color={position ? 'primary' : 'text'} />
        </Column>
        <View style={styles.action}>
          {isLocked ? (
            <Chip
              isFloating
              icon="cursor-move"
              label={t('corrections.pin.move')}
              onPress={() => setIsLocked(false)}
            />
          ) : (
            <Chip
              isFloating
              icon="crosshairs-gps"
              label={t(isLocating ? 'corrections.pin.locating' : 'corrections.pin.useLocation')}
              onPress={locateUser}
            />
          )}
        </View>
      </View>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.lg,
  },
  invalid: { borderColor: colors.errorText },
  pin: { pointerEvents: 'none', transform: [{ translateY: -PIN_TIP_OFFSET }] },
  action: {
    position: 'absolute',
    top: SPACING.xs,
    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
}));
