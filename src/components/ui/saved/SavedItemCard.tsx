import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  Column,
  ConfirmDialog,
  IconButton,
  IconTile,
  Row,
  Text,
  Touchable,
  type IconName,
} from '@/components/ui/primitives';
import { SPACING } from '@/constants/layout';
import { showSuccessToast } from '@/lib/toast';

interface SavedItemCardProps {
  icon: IconName;
  name: string;
  description: string;
  badge: ReactNode;
  /** What the confirmation says that deleting does. */
  deleteMessage: string;
  onPress: () => void;
  onDelete: () => Promise<void>;
}

/** A saved trip or vehicle, with a delete button that asks first. */
export function SavedItemCard({
  icon,
  name,
  description,
  badge,
  deleteMessage,
  onPress,
  onDelete,
}: SavedItemCardProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteMutation = useMutation({
    mutationFn: onDelete,
    onSuccess: () => showSuccessToast(t('saved.delete.toast', { name })),
  });

  function cancelDelete(): void {
    setIsConfirming(false);
    deleteMutation.reset();
  }

  return (
    <Card style={styles.card}>
      <Row>
        <Touchable onPress={onPress} style={styles.button}>
          <IconTile icon={icon} size={48} />
          <Column fill gap="xs">
            <Column>
              <Text variant="subheading">{name}</Text>
              <Text variant="caption" color="textMuted">
                {description}
              </Text>
            </Column>
            {badge}
          </Column>
        </Touchable>
        <IconButton
          icon="trash-can-outline"
          accessibilityLabel={t('saved.delete.label', { name })}
          onPress={() => setIsConfirming(true)}
        />
      </Row>
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('saved.delete.title', { name })}
          message={deleteMessage}
          confirmLabel={t('common.actions.delete')}
          isLoading={deleteMutation.isPending}
          error={deleteMutation.error}
          onConfirm={() => deleteMutation.mutate()}
          onCancel={cancelDelete}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingRight: SPACING.xs },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
