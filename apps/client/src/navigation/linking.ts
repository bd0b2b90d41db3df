import type { LinkingOptions, ParamListBase, PathConfigMap } from '@react-navigation/native';

type PathTable = Record<string, string | { path: string; alias: string[] } | { screens: Record<string, string> }>;

/** Addresses are `/app/<path>` in a browser and `childcare://app/<path>` on a phone. */
export function createLinking(initialRouteName: string, paths: PathTable): LinkingOptions<ParamListBase> {
  return {
    prefixes: ['childcare://'],
    config: { path: 'app', initialRouteName, screens: paths as PathConfigMap<ParamListBase> },
  };
}
