import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { FlexStyle, ViewProps } from 'react-native';

import { SPACING } from '@/constants/layout';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of its parent. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...viewProps }: StackProps): ReactNode {
  const layout: FlexStyle = {
    gap: gap && SPACING[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
  };
  return <View {...viewProps} style={[layout, style]} />;
}

export function Row({ wrap, style, ...stackProps }: StackProps & { wrap?: boolean }): ReactNode {
  const layout: FlexStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column align="center" {...stackProps} style={[layout, style]} />;
}
