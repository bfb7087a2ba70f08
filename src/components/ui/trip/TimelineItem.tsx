import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Figure, Icon, Row, Text, type IconName } from '@/components/ui/primitives';
import type { ColorName } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

const NODE_SIZE = 28;

const KIND_COLORS = {
  endpoint: { node: 'inverse', symbol: 'onInverse', line: 'primarySoft' },
  stop: { node: 'primary', symbol: 'onPrimary', line: 'primarySoft' },
  gap: { node: 'danger', symbol: 'onDanger', line: 'danger' },
  unplanned: { node: 'fill', symbol: 'textMuted', line: 'border' },
} satisfies Record<string, Record<string, ColorName>>;

interface TimelineItemProps {
  kind: keyof typeof KIND_COLORS;
  /** A stop's number, or an icon. */
  symbol: number | IconName;
  isLast?: boolean;
  children: ReactNode;
}

export function TimelineItem({
  kind,
  symbol,
  isLast = false,
  children,
}: TimelineItemProps): ReactNode {
  const { colors } = useTheme();
  const colorNames = KIND_COLORS[kind];
  return (
    <Row gap="md" align="stretch">
      <Column align="center">
        <Column
          align="center"
          justify="center"
          style={[styles.node, { backgroundColor: colors[colorNames.node] }]}
        >
          {typeof symbol === 'number' ? (
            <Figure value={symbol} size={14} color={colorNames.symbol} />
          ) : (
            <Icon name={symbol} size={16} color={colorNames.symbol} />
          )}
        </Column>
        {!isLast && <View style={[styles.line, { backgroundColor: colors[colorNames.line] }]} />}
      </Column>
      <Column fill style={!isLast && styles.content}>
        {children}
      </Column>
    </Row>
  );
}

export function TimelineDetail({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="textMuted">
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  node: { width: NODE_SIZE, height: NODE_SIZE, borderRadius: RADIUS.pill },
  line: { flex: 1, width: 2 },
  content: { paddingBottom: SPACING.lg },
});
