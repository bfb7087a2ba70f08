import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Column, Row, Text } from '@/components/ui/primitives';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { MapCard } from './MapCard';

export function ProgressCard({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <MapCard>
      <Row gap="md" accessible role="progressbar" aria-label={label} style={styles.progress}>
        <ActivityIndicator color={colors.primary} />
        <Column fill>
          <Text variant="subheading">{label}</Text>
        </Column>
      </Row>
    </MapCard>
  );
}

const styles = StyleSheet.create({
  progress: { padding: SPACING.xs },
});
