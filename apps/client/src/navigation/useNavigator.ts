import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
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
      navigation.dispatch(StackActions.popTo(TABS_ROUTE_NAME));
      open(screenName);
    },
    goBack: () => navigation.goBack(),
  };
}
