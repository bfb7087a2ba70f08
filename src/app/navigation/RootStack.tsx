import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { accountRoutes } from '@/app/account/routes';
import { correctionRoutes } from '@/app/corrections/routes';
import { MapScreen } from '@/app/map/MapScreen';
import { mapRoutes } from '@/app/map/routes';
import { moderationRoutes } from '@/app/moderation/routes';
import { OnboardingScreen } from '@/app/onboarding/OnboardingScreen';
import { reminderRoutes } from '@/app/reminders/routes';
import { savedRoutes } from '@/app/saved/routes';
import { SavedScreen } from '@/app/saved/SavedScreen';
import { settingsRoutes } from '@/app/settings/routes';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import { stationRoutes } from '@/app/station/routes';
import { tripRoutes } from '@/app/trip/routes';
import { TripScreen } from '@/app/trip/TripScreen';
import { useIsModerator } from '@/hooks/useSession';
import { useAppStore } from '@/hooks/useRuntime';

import { FloatingTabBar } from './FloatingTabBar';

const Tabs = createBottomTabNavigator({
  tabBar: (props) => <FloatingTabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: { Map: MapScreen, Trip: TripScreen, Saved: SavedScreen, Settings: SettingsScreen },
});

export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    FirstLaunch: { if: useNeedsOnboarding, screens: { Onboarding: OnboardingScreen } },
    Driver: {
      if: useIsOnboarded,
      screens: {
        Tabs,
        ...accountRoutes,
        ...correctionRoutes,
        ...mapRoutes,
        ...reminderRoutes,
        ...savedRoutes,
        ...settingsRoutes,
        ...stationRoutes,
        ...tripRoutes,
      },
    },
    Moderator: { if: useIsModerator, screens: moderationRoutes },
  },
});

function useIsOnboarded(): boolean {
  return useAppStore('settings', (state) => state.isOnboarded);
}

function useNeedsOnboarding(): boolean {
  return !useIsOnboarded();
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}
