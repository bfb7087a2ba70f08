import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/primitives';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { useIsModerator } from '@/hooks/useSession';

import { CORRECTION_ICONS } from './correctionIcons';

export function ContributionRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const isModerator = useIsModerator();
  return (
    <>
      <ListRow
        icon={CORRECTION_ICONS.new_station}
        title={t('corrections.add.title')}
        description={t('corrections.add.description')}
        onPress={() => navigation.navigate('AddStation', {})}
      />
      <ListRow
        icon="clipboard-text-outline"
        title={t('corrections.own.title')}
        description={t('corrections.own.description')}
        onPress={() => requireSignIn(() => navigation.navigate('OwnCorrections'))}
      />
      {isModerator && (
        <ListRow
          icon="shield-check-outline"
          title={t('moderation.title')}
          description={t('moderation.description')}
          onPress={() => navigation.navigate('Moderation')}
        />
      )}
    </>
  );
}
