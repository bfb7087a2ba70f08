import type { ReactNode } from 'react';

import type { Tone } from '@/constants/colors';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  description?: string | null;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
  /** Makes the row one option of a single choice. */
  isSelected?: boolean;
  /** Replaces the chevron or the radio mark. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  description,
  icon,
  tone,
  onPress,
  isSelected,
  trailing,
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const role = isSelected === undefined ? 'button' : 'radio';
  return (
    <Card onPress={onPress} role={role} isSelected={isSelected}>
      <Row gap="md">
        {icon && !isLargeText && <IconTile icon={icon} tone={tone} />}
        <Column fill>
          <Text variant="subheading">{title}</Text>
          {description ? (
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          ) : null}
        </Column>
        {trailing ?? (onPress && <RowIndicator isSelected={isSelected} />)}
      </Row>
    </Card>
  );
}

export function RowIndicator({ isSelected }: { isSelected?: boolean }): ReactNode {
  if (isSelected === undefined) return <Icon name="chevron-right" color="textMuted" />;
  if (isSelected) return <Icon name="check-circle" size={24} color="primaryText" />;
  return <Icon name="circle-outline" size={24} color="inputBorder" />;
}
