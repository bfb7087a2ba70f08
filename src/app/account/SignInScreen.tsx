import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SignInFailureBanner } from '@/components/ui/account/SignInFailureBanner';
import { Illustration } from '@/components/ui/illustrations/Illustration';
import { Button, Column, IconPoint, Screen, ScreenHeader, Text } from '@/components/ui/primitives';
import { SPACING } from '@/constants/layout';
import { useSignIn } from '@/hooks/account/useSignIn';

const ILLUSTRATION_HEIGHT_RATIO = 0.2;

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <Screen header={<ScreenHeader title={t('common.actions.signIn')} />} footer={<SignInAction />}>
      <Column gap="lg" justify="center" style={styles.content}>
        <Column gap="md" align="center">
          <Illustration name="account" height={height * ILLUSTRATION_HEIGHT_RATIO} />
          <Text variant="title" align="center" role="heading">
            {t('account.signIn.title')}
          </Text>
        </Column>
        <IconPoint icon="timer-outline" text={t('account.signIn.reportWaits')} />
        <IconPoint icon="bookmark-outline" text={t('account.signIn.saveTrips')} />
        <IconPoint icon="shield-lock-outline" text={t('account.signIn.privacy')} />
      </Column>
    </Screen>
  );
}

function SignInAction(): ReactNode {
  const { t } = useTranslation();
  const { signIn, isPending, failure } = useSignIn();
  const idleLabel = t(failure ? 'common.actions.retry' : 'common.actions.continue');
  return (
    <>
      {failure ? (
        <SignInFailureBanner failure={failure} />
      ) : (
        <Text variant="bodySmall" color="textMuted" align="center">
          {t('account.signIn.hint')}
        </Text>
      )}
      <Button
        label={isPending ? t('account.signIn.pending') : idleLabel}
        isLoading={isPending}
        onPress={signIn}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
