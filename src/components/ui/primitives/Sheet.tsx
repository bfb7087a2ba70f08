import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/layout';
import { useBottomInset } from '@/hooks/useBottomInset';
import { createStyleHook } from '@/hooks/useTheme';

import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { SheetHandle } from './SheetHandle';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SheetProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
  footer?: ReactNode;
  /** Pass false while a `DiscardGuard` is active: a finished swipe cannot be taken back. */
  canSwipeToClose?: boolean;
}

/** The body of a route with `SHEET_OPTIONS`. As a route, it is the first thing that Back closes. */
export function Sheet({
  title,
  subtitle,
  children,
  footer,
  canSwipeToClose = true,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { goBack } = useNavigation();
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;
  const bottomInset = useBottomInset();
  // The container shrinks when the keyboard opens, and the sheet with it.
  const [maxHeight, setMaxHeight] = useState(useWindowDimensions().height - paddingTop);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop }]}>
      <Column fill onLayout={({ nativeEvent }) => setMaxHeight(nativeEvent.layout.height)}>
        <Pressable accessible={false} aria-hidden onPress={goBack} style={styles.backdrop} />
        <BottomSheet
          accessible={false}
          handleComponent={null}
          enablePanDownToClose={canSwipeToClose}
          onClose={goBack}
          backgroundStyle={styles.background}
        >
          <BottomSheetView>
            <View aria-modal onAccessibilityEscape={goBack} style={{ maxHeight }}>
              <SheetHandle />
              <Row gap="sm" style={styles.header}>
                <Column fill>
                  <Text variant="title" role="heading" maxFontSizeMultiplier={1.3}>
                    {title}
                  </Text>
                  {subtitle ? (
                    <Text variant="bodySmall" color="textMuted" numberOfLines={2}>
                      {subtitle}
                    </Text>
                  ) : null}
                </Column>
                <IconButton
                  icon="close"
                  variant="filled"
                  accessibilityLabel={t('common.actions.close')}
                  onPress={goBack}
                />
              </Row>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, !footer && { paddingBottom: bottomInset }]}
              >
                {children}
              </ScrollView>
              {footer ? <Footer>{footer}</Footer> : null}
            </View>
          </BottomSheetView>
        </BottomSheet>
      </Column>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flex: 1 },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.sheet,
  },
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs },
}));
