import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useTheme';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { ErrorBanner } from './ErrorBanner';
import { Column } from './Stack';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** The failure of the confirmed request; the dialog stays open for another attempt. */
  error?: unknown;
}

/** Visible while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isDestructive = false,
  isLoading = false,
  error,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  // While an input has the focus, a scroll view uses the first tap to dismiss the keyboard.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onCancel}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.container}>
        <Column gap="lg" role="alertdialog" aria-label={title} style={styles.dialog}>
          <Column gap="xs">
            <Text variant="heading" role="heading">
              {title}
            </Text>
            <Text color="textMuted">{message}</Text>
          </Column>
          <ErrorBanner error={error} />
          <ButtonRow>
            <Button
              variant="neutral"
              label={cancelLabel ?? t('common.actions.cancel')}
              onPress={onCancel}
            />
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              isLoading={isLoading}
              onPress={onConfirm}
            />
          </ButtonRow>
        </Column>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xl },
  dialog: {
    padding: SPACING.xl,
    borderRadius: RADIUS.xl,
    backgroundColor: colors.sheet,
    boxShadow: shadows.raised,
  },
}));
