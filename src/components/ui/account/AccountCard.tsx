import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Banner,
  Button,
  Card,
  Column,
  IconTile,
  Row,
  Text,
} from '@/components/ui/primitives';
import { useAppStore } from '@/hooks/useRuntime';
import { useIsModerator, useUserId } from '@/hooks/useSession';

const AVATAR_SIZE = 52;

export function AccountCard(): ReactNode {
  const isGuest = useUserId() === null;
  return (
    <Card>
      <Column gap="md">{isGuest ? <GuestInvitation /> : <AccountSummary />}</Column>
    </Card>
  );
}

function GuestInvitation(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Row gap="md">
        <IconTile icon="account-outline" size={AVATAR_SIZE} />
        <Column fill>
          <Text variant="subheading">{t('account.guest.title')}</Text>
          <Text variant="bodySmall" color="textMuted">
            {t('account.guest.message')}
          </Text>
        </Column>
      </Row>
      <Button label={t('common.actions.signIn')} onPress={() => navigation.navigate('SignIn')} />
    </>
  );
}

function AccountSummary(): ReactNode {
  const { t } = useTranslation();
  const profile = useAppStore('session', (state) => state.profile);
  const isModerator = useIsModerator();
  return (
    <>
      <Row gap="md">
        <IconTile icon="account-check" size={AVATAR_SIZE} />
        <Column fill>
          <Text variant="subheading">{profile?.displayName || t('account.signedIn')}</Text>
          {profile?.maskedContact ? (
            <Text variant="bodySmall" color="textMuted">
              {profile.maskedContact}
            </Text>
          ) : null}
          {isModerator && (
            <Badge tone="info" icon="shield-check-outline" label={t('account.moderator')} />
          )}
        </Column>
      </Row>
      {profile?.isSuspended && (
        <Banner tone="warning" icon="account-lock-outline" message={t('account.suspended')} />
      )}
    </>
  );
}
