import type { ReactNode } from 'react';

import { TONES, type Tone } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 40 }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const shape = { width: size, height: size, borderRadius: RADIUS.md };
  return (
    <Column
      align="center"
      justify="center"
      style={[shape, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={foreground} />
    </Column>
  );
}
