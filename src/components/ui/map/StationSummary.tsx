import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Text, Touchable } from '@/components/ui/primitives';
import { WaitTile } from '@/components/ui/wait/WaitTile';
import { SPACING } from '@/constants/layout';
import { useEstimate } from '@/hooks/useStation';
import { useStationText } from '@/hooks/useStationText';
import { joinParts } from '@/utils/format';
import type { Station } from '@domain/stations/station';

import { CARD_FONT_SCALE_LIMIT } from './MapCard';

interface StationSummaryProps {
  station: Station;
  detail?: string;
}

/** A station on the map's card. Pressing it opens the station. */
export const StationSummary = memo(function StationSummary({
  station,
  detail,
}: StationSummaryProps): ReactNode {
  const navigation = useNavigation();
  const estimate = useEstimate(station.id);
  const { name, warning, waitCaption, spokenWait } = useStationText(station);
  return (
    <Touchable
      aria-label={joinParts(name, detail, spokenWait)}
      onPress={() => navigation.navigate('StationDetail', { stationId: station.id })}
      style={styles.summary}
    >
      <WaitTile estimate={estimate} />
      <Column fill>
        <Text variant="subheading" maxFontSizeMultiplier={CARD_FONT_SCALE_LIMIT} numberOfLines={1}>
          {name}
        </Text>
        {detail ? (
          <Text
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={CARD_FONT_SCALE_LIMIT}
            numberOfLines={2}
          >
            {detail}
          </Text>
        ) : null}
        <Text
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={CARD_FONT_SCALE_LIMIT}
          numberOfLines={2}
        >
          {joinParts(warning, waitCaption)}
        </Text>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
