import BottomSheet from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, View } from 'react-native';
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

/**
 * The transparent `BottomSheet` fills its container, and flexbox puts the panel at the bottom. With
 * dynamic sizing, a resize such as the keyboard's can leave the footer below the screen.
 */
const SNAP_POINTS = ['100%'];

/** By default the swipe starts in any direction as early as a scroll does, and can pre-empt it. */
const SWIPE_START_OFFSET = 16;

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

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop }]}>
      <Column fill>
        <BottomSheet
          accessible={false}
          activeOffsetY={SWIPE_START_OFFSET}
          handleComponent={null}
          enablePanDownToClose={canSwipeToClose}
          onClose={goBack}
          backgroundComponent={null}
          enableDynamicSizing={false}
          enableOverDrag={false}
          // Removes the padding below the screen, which focusing an input can scroll into view.
          overDragResistanceFactor={0}
          snapPoints={SNAP_POINTS}
        >
          <Pressable accessible={false} aria-hidden onPress={goBack} style={styles.backdrop} />
          <View aria-modal onAccessibilityEscape={goBack} style={styles.panel}>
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
        </BottomSheet>
      </Column>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flex: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.sheet,
  },
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs },
}));
