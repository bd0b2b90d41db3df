import {
  CommonActions,
  NavigationContainerRefContext,
  StackActions,
  useNavigation,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import { useContext } from 'react';
import { useProfile } from '../app/contexts';
import type { ScreenName, ScreenTarget } from './screenParams';
import { listTabNames } from './sections';

export const TABS_ROUTE_NAME = 'Tabs';

export interface Navigator {
  open(...target: ScreenTarget): void;
  /** Opens a stack screen in place of the current one. */
  replace(...target: ScreenTarget): void;
  /** Opens a section from the rail or the sidebar, closing the screens above the tabs. */
  openSection(screenName: ScreenName): void;
  goBack(): void;
}

export function useNavigator(): Navigator {
  const navigation = useNavigation();
  const container = useContext(NavigationContainerRefContext);
  const tabNames = listTabNames(useProfile().role);

  function open(screenName: ScreenName, params?: object): void {
    navigation.dispatch(
      tabNames.includes(screenName)
        ? CommonActions.navigate(TABS_ROUTE_NAME, { screen: screenName, params }, { pop: true })
        : StackActions.push(screenName, params),
    );
  }

  return {
    open,
    replace: (screenName: ScreenName, params?: object) => navigation.dispatch(StackActions.replace(screenName, params)),
    openSection(screenName) {
      if (tabNames.includes(screenName)) {
        return open(screenName);
      }
      // One action, so that a screen with unsaved input can hold back the whole change.
      const tabsRoutes = container?.getRootState()?.routes.slice(0, 1) ?? [];
      container?.resetRoot({ routes: [...tabsRoutes, { name: screenName }] } as PartialState<NavigationState>);
    },
    goBack: () => navigation.goBack(),
  };
}
