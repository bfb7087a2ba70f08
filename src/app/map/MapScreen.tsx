import { useRef } from 'react';
import type { ReactNode } from 'react';

import { MapBanners } from '@/components/ui/map/MapBanners';
import { MapButtons } from '@/components/ui/map/MapButtons';
import { MapChips } from '@/components/ui/map/MapChips';
import { MapLayout } from '@/components/ui/map/MapLayout';
import { NearbySheet } from '@/components/ui/map/NearbySheet';
import { RecommendationCard } from '@/components/ui/map/RecommendationCard';
import { SearchButton } from '@/components/ui/map/SearchButton';
import { StationMap } from '@/components/ui/map/StationMap';
import { useFilteredStations } from '@/hooks/map/useFilteredStations';
import { useMapCamera } from '@/hooks/map/useMapCamera';
import { useMapPolling } from '@/hooks/map/useMapPolling';
import { usePosition } from '@/hooks/usePosition';
import { useAppStore } from '@/hooks/useRuntime';
import type { MapHandle } from '@/lib/map/mapView';

export function MapScreen(): ReactNode {
  const mapRef = useRef<MapHandle>(null);
  const position = usePosition();
  const stations = useFilteredStations();
  const isListOpen = useAppStore('map', (state) => state.isListOpen);
  const { initialBounds, viewport, updateViewport, locateDriver } = useMapCamera(mapRef, position);
  useMapPolling(position, viewport);

  return (
    <MapLayout
      renderMap={(padding) =>
        initialBounds && (
          <StationMap
            mapRef={mapRef}
            stations={stations}
            viewport={viewport}
            initialBounds={initialBounds}
            userPosition={position}
            padding={padding}
            onBoundsChange={updateViewport}
          />
        )
      }
      header={
        <>
          <SearchButton />
          <MapChips />
        </>
      }
      banners={<MapBanners stations={stations} viewport={viewport} />}
      buttons={<MapButtons viewport={viewport} onLocate={locateDriver} />}
      card={<RecommendationCard />}
      sheet={isListOpen && <NearbySheet stations={stations} />}
    />
  );
}
