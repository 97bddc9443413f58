import type { LinkingOptions } from '@react-navigation/native';
import type { RouteParams } from '../navigation/routeParams';
import { stackScreens } from './manifests';

export const linking: LinkingOptions<RouteParams> = {
  prefixes: ['domkrat://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Board: 'board',
          Orders: 'orders',
          Stock: 'stock',
          Clients: 'clients',
          More: 'more',
        },
      },
      ...Object.fromEntries(stackScreens.map(({ name, path }) => [name, path])),
    },
  },
};
