import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useTheme';
import { MAX_QUERY_LENGTH } from '@domain/trips/callables';

import { BackButton } from './BackButton';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { Row } from './Stack';

interface SearchHeaderProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** The header of a search screen: a focused search box with back and clear buttons. */
export function SearchHeader({ placeholder, value, onChangeText }: SearchHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={styles.box}>
      <BackButton variant="plain" />
      <Input
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          accessibilityLabel={t('common.actions.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  box: {
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.fill,
  },
}));
