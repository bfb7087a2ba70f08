import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

export function BackButton({ variant }: { variant: 'plain' | 'filled' | 'floating' }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-left"
      variant={variant}
      color="text"
      accessibilityLabel={t('common.actions.back')}
      onPress={navigation.goBack}
    />
  );
}
