import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Illustration, type IllustrationName } from '@/components/ui/illustrations/Illustration';
import { SPACING } from '@/constants/layout';

import type { LabelledAction } from './Banner';
import { Button } from './Button';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: LabelledAction;
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Column gap="md" align="center" justify="center" style={styles.container}>
      <Illustration name={illustration} height={132} />
      <Column gap="xs" style={styles.text}>
        <Text variant="heading" align="center" role="heading">
          {title}
        </Text>
        <Text variant="bodySmall" color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: SPACING.lg },
  text: { maxWidth: 320 },
  action: { paddingHorizontal: SPACING.xl },
});
