import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Illustration, type IllustrationName } from '@/components/ui/illustrations/Illustration';
import { Column, IconButton, Row, Screen, Text } from '@/components/ui/primitives';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useTheme';

export interface StepProps {
  progress: { stepIndex: number; stepCount: number; goBack(): void; goForward(): void };
}

interface StepLayoutProps extends StepProps {
  illustration: IllustrationName;
  title: string;
  children: ReactNode;
  footer: ReactNode;
}

/** On a shorter screen the illustration shrinks, so that a step fits without scrolling. */
const TALL_SCREEN_HEIGHT = 720;

export function StepLayout({
  progress,
  illustration,
  title,
  children,
  footer,
}: StepLayoutProps): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  return (
    <Screen header={<StepHeader progress={progress} />} footer={footer}>
      <Column gap="lg" justify="center" style={styles.content}>
        <Column align="center">
          <Illustration name={illustration} height={height >= TALL_SCREEN_HEIGHT ? 180 : 108} />
        </Column>
        <Text variant="display" align="center" role="heading" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {children}
      </Column>
    </Screen>
  );
}

function StepHeader({ progress: { stepIndex, stepCount, goBack } }: StepProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('onboarding.step', { number: stepIndex + 1, total: stepCount });
  return (
    <Row justify="space-between" style={styles.header}>
      {stepIndex === 0 ? (
        <Text variant="title" color="primaryText">
          {t('common.appName')}
        </Text>
      ) : (
        <IconButton
          icon="arrow-left"
          variant="filled"
          accessibilityLabel={t('common.actions.back')}
          onPress={goBack}
        />
      )}
      <Row gap="xs" accessible role="img" aria-label={label}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.dot, index === stepIndex && styles.activeDot]} />
        ))}
      </Row>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: { minHeight: 56, paddingHorizontal: SPACING.lg },
  content: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  activeDot: { width: 24, backgroundColor: colors.primary },
}));
