import BottomSheet from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row, SegmentedControl, SheetHandle, Text } from '@/components/ui/primitives';
import { OfflineBanner } from '@/components/ui/wait/OfflineBanner';
import { RADIUS, SPACING } from '@/constants/layout';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useAppStore } from '@/hooks/useRuntime';
import { createStyleHook } from '@/hooks/useTheme';
import { SORT_ORDERS } from '@/store/map/mapStore';
import type { Station } from '@domain/stations/station';

import { NearbyList } from './NearbyList';

const SNAP_POINTS = ['100%'];

/** Fills its parent. Dragging the header closes it; dragging the list scrolls or refreshes it. */
export function NearbySheet({ stations }: { stations: readonly Station[] }): ReactNode {
  const styles = useStyles();
  const closeList = useAppStore('map', (state) => state.closeList);
  useBackHandler(true, closeList);
  return (
    <BottomSheet
      accessible={false}
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      // On Android, the sheet's own scroll view would discard FlashList's refresh control.
      enableContentPanningGesture={false}
      enableOverDrag={false}
      enablePanDownToClose
      onClose={closeList}
      handleComponent={SheetHeader}
      backgroundStyle={styles.background}
    >
      <NearbyList stations={stations} />
    </BottomSheet>
  );
}

function SheetHeader(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const sortOrder = useAppStore('map', (state) => state.sortOrder);
  const setSortOrder = useAppStore('map', (state) => state.setSortOrder);
  return (
    <Column style={styles.header}>
      <SheetHandle />
      <Column gap="sm">
        <Row gap="sm" justify="space-between" wrap>
          <Text variant="title" role="heading" maxFontSizeMultiplier={1.3}>
            {t('map.nearMe')}
          </Text>
          <SegmentedControl
            isContentSized
            accessibilityLabel={t('map.list.sortLabel')}
            options={SORT_ORDERS.map((value) => ({ value, label: t(`map.list.${value}`) }))}
            value={sortOrder}
            onChange={setSortOrder}
          />
        </Row>
        <OfflineBanner />
      </Column>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  background: {
    borderRadius: RADIUS.xl,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    backgroundColor: colors.background,
    boxShadow: shadows.raised,
  },
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
}));
