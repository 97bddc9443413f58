import type { RouteParams } from '../navigation/routeParams';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
