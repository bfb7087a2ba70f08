import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row } from '@/components/ui/primitives';
import { SPACING } from '@/constants/layout';
import { useIsModerator } from '@/hooks/useSession';

export function StationEditLinks({ stationId }: { stationId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isModerator = useIsModerator();
  return (
    <Row wrap style={styles.links}>
      <Button
        variant="text"
        icon="pencil-outline"
        label={t('corrections.suggest.title')}
        onPress={() => navigation.navigate('SuggestCorrection', { stationId })}
        style={styles.link}
      />
      {isModerator && (
        <Button
          variant="text"
          icon="shield-edit-outline"
          label={t('moderation.station.editTitle')}
          onPress={() => navigation.navigate('StationForm', { stationId })}
          style={styles.link}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { columnGap: SPACING.xl },
  link: { maxWidth: '100%', paddingHorizontal: 0 },
});
