import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  Column,
  IconButton,
  IconTile,
  Row,
  Text,
  Touchable,
} from '@/components/ui/primitives';
import { SPACING } from '@/constants/layout';
import { useAppStore } from '@/hooks/useRuntime';
import { createStyleHook } from '@/hooks/useTheme';
import type { EndpointField } from '@/store/trip/tripDraftStore';

const ICON_TILE_SIZE = 40;
const FIELD_ICONS = { origin: 'record-circle-outline', destination: 'flag-checkered' } as const;

export function EndpointCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const swapEndpoints = useAppStore('tripDraft', (state) => state.swapEndpoints);
  return (
    <Card>
      <Row gap="sm">
        <Column fill gap="sm">
          <EndpointButton field="origin" />
          <View style={styles.divider} />
          <EndpointButton field="destination" />
        </Column>
        <IconButton
          icon="swap-vertical"
          variant="filled"
          accessibilityLabel={t('trip.form.swap')}
          onPress={swapEndpoints}
        />
      </Row>
    </Card>
  );
}

function EndpointButton({ field }: { field: EndpointField }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const endpoint = useAppStore('tripDraft', (state) => state[field]);
  const name = endpoint === 'current_location' ? t('trip.currentLocation') : endpoint?.name;
  const label = t(`trip.form.${field}.label`);
  const value = name ?? t(`trip.form.${field}.placeholder`);
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      onPress={() => navigation.navigate('EndpointSearch', { field })}
      style={styles.button}
    >
      <IconTile
        icon={endpoint === 'current_location' ? 'crosshairs-gps' : FIELD_ICONS[field]}
        size={ICON_TILE_SIZE}
      />
      <Column fill>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="subheading" color={name ? 'text' : 'primaryText'}>
          {value}
        </Text>
      </Column>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  divider: { height: 1, marginLeft: ICON_TILE_SIZE + SPACING.md, backgroundColor: colors.border },
}));
