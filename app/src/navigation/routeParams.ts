import { useRoute, type NavigatorScreenParams } from '@react-navigation/native';

export type TabParams = Record<
  'Home' | 'Board' | 'Orders' | 'Stock' | 'Clients' | 'More',
  undefined
>;

/** The parameters of each screen by its name. Each module adds its own in `manifest.ts`. */
export interface RouteParams {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
}

export function useRouteParams<Name extends keyof RouteParams>(
  screenName: Name,
): RouteParams[Name] {
  const route = useRoute();
  if (route.name !== screenName) {
    throw new Error(`useRouteParams('${screenName}') was called on screen ${route.name}`);
  }
  return route.params as RouteParams[Name];
}
