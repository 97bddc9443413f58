import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { BoardScreen } from '../modules/board/screens/BoardScreen';
import { ClientListScreen } from '../modules/clients/screens/ClientListScreen';
import { HomeScreen } from '../modules/home/screens/HomeScreen';
import { MoreScreen } from '../modules/more/screens/MoreScreen';
import { OrderListScreen } from '../modules/orders/screens/OrderListScreen';
import { StockListScreen } from '../modules/stock/screens/StockListScreen';
import type { TabParams } from '../navigation/routeParams';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Board" component={BoardScreen} />
      <Tabs.Screen name="Orders" component={OrderListScreen} />
      <Tabs.Screen name="Stock" component={StockListScreen} />
      <Tabs.Screen name="Clients" component={ClientListScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
