import type { Role } from '@childcare/core/api/route.ts';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  NavigationContainer,
  useNavigationContainerRef,
  useRoute,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import { useProfile } from '../app/contexts';
import { useInterruptedCapture } from '../features/capture/useInterruptedCapture';
import { useNotifications } from '../features/notifications/useNotifications';
import { screens } from '../features/screens';
import { ScreenChromeContext, useLayout } from '../ui/layout';
import { createLinking } from './linking';
import { ScreenBanners } from './ScreenBanners';
import type { ScreenDefinition } from './screenDefinition';
import type { ScreenName } from './screenParams';
import { listSections, listTabNames } from './sections';
import { SideNavigation } from './SideNavigation';
import { TabBar } from './TabBar';
import { TABS_ROUTE_NAME } from './useNavigator';
import { useStackAppearance } from './useStackAppearance';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();
const definitions: Record<ScreenName, ScreenDefinition> = screens;

function listStackNames(role: Role): ScreenName[] {
  const screenNames = Object.keys(definitions) as ScreenName[];
  return screenNames.filter((name) => definitions[name].roles.includes(role) && !listTabNames(role).includes(name));
}

function createRoleLinking(role: Role): LinkingOptions<ParamListBase> {
  const mapPaths = (names: ScreenName[]): Record<string, string> =>
    Object.fromEntries(names.map((name) => [name, definitions[name].path]));
  return createLinking(TABS_ROUTE_NAME, {
    [TABS_ROUTE_NAME]: { screens: mapPaths(listTabNames(role)) },
    ...mapPaths(listStackNames(role)),
  });
}

function RegisteredScreen(): ReactElement {
  const route = useRoute();
  const { role } = useProfile();
  const layout = useLayout();
  const screenName = route.name as ScreenName;
  const { component, hidesSyncBanner } = definitions[screenName];
  const Component = component as ComponentType<object>;
  const isTab = listTabNames(role).includes(screenName);
  const chrome = {
    isTopLevel: isTab || listSections(role, layout).some((section) => section.screenName === screenName),
    hasTabBar: isTab && layout === 'phone',
    hasSideNavigation: layout !== 'phone',
    banner: <ScreenBanners isTab={isTab} hidesSyncBanner={hidesSyncBanner} />,
  };
  return (
    <ScreenChromeContext value={chrome}>
      <Component {...route.params} />
    </ScreenChromeContext>
  );
}

function TabsScreen(): ReactElement {
  const { role } = useProfile();
  const layout = useLayout();
  useInterruptedCapture();
  useNotifications();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => layout === 'phone' && <TabBar activeName={state.routes[state.index]?.name} />}
    >
      {listTabNames(role).map((name) => (
        <Tabs.Screen key={name} name={name} component={RegisteredScreen} />
      ))}
    </Tabs.Navigator>
  );
}

export function SignedInNavigator(): ReactElement {
  const { role } = useProfile();
  const layout = useLayout();
  const { theme, screenOptions } = useStackAppearance();
  const containerRef = useNavigationContainerRef();
  const [activeSectionName, setActiveSectionName] = useState<string>();

  /** The active section is the topmost open screen that is one. */
  function updateActiveSection(): void {
    const sectionNames: string[] = listSections(role, layout).map((section) => section.screenName);
    const openNames = (containerRef.getRootState()?.routes ?? []).map(
      ({ name, state }) => state?.routes[state.index ?? 0]?.name ?? name,
    );
    setActiveSectionName(openNames.filter((name) => sectionNames.includes(name)).at(-1));
  }

  return (
    <NavigationContainer
      ref={containerRef}
      theme={theme}
      linking={createRoleLinking(role)}
      onReady={updateActiveSection}
      onStateChange={updateActiveSection}
    >
      <View style={{ flex: 1, flexDirection: 'row' }}>
        {layout !== 'phone' && <SideNavigation layout={layout} activeName={activeSectionName} />}
        <View role="main" style={{ flex: 1 }}>
          <Stack.Navigator screenOptions={screenOptions}>
            <Stack.Screen name={TABS_ROUTE_NAME} component={TabsScreen} options={{ headerShown: false }} />
            {listStackNames(role).map((name) => (
              <Stack.Screen key={name} name={name} component={RegisteredScreen} />
            ))}
          </Stack.Navigator>
        </View>
      </View>
    </NavigationContainer>
  );
}
