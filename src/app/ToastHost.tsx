import type { ReactNode } from 'react';
import { Toaster } from 'sonner-native';

import { Icon } from '@/components/ui/primitives';
import { getTextStyle } from '@/constants/typography';
import { useLanguage } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';

const ICONS = {
  success: <Icon name="check-circle" color="onInverse" />,
  error: <Icon name="alert-circle" color="onInverse" />,
  info: <Icon name="information" color="onInverse" />,
};

export function ToastHost(): ReactNode {
  const { colors, scheme } = useTheme();
  const titleStyle = {
    ...getTextStyle('label', useLanguage()),
    // The library's default weight would make Android fall back to the system font.
    fontWeight: 'normal' as const,
    color: colors.onInverse,
  };
  return (
    <Toaster
      theme={scheme}
      icons={ICONS}
      toastOptions={{ style: { backgroundColor: colors.inverse }, titleStyle }}
    />
  );
}
