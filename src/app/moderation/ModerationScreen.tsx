import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListFilter } from '@/components/ui/moderation/ListFilter';
import { ModerationList } from '@/components/ui/moderation/ModerationList';
import { Button, Screen, ScreenHeader } from '@/components/ui/primitives';
import { useStationSync } from '@/hooks/useStationSync';
import type { ModerationListName } from '@domain/moderation/callables';

export function ModerationScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [listName, setListName] = useState<ModerationListName>('listFlaggedReports');
  useStationSync();
  const footer = (
    <Button
      variant="neutral"
      icon="gas-station-outline"
      label={t('moderation.find.open')}
      onPress={() => navigation.navigate('FindStation')}
    />
  );
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('moderation.title')} />}
      footer={footer}
    >
      <ListFilter value={listName} onChange={setListName} />
      <ModerationList key={listName} name={listName} />
    </Screen>
  );
}
