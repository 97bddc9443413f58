import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { DotsThreeCircleIcon } from 'phosphor-react-native/src/icons/DotsThreeCircle';
import { KanbanIcon } from 'phosphor-react-native/src/icons/Kanban';
import { PackageIcon } from 'phosphor-react-native/src/icons/Package';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADII, createStylesHook } from '../theme';
import { BottomControls, Icon, PressableView, Text } from '../ui';

// Home is a screen of this navigator that has no tab.
const TABS = [
  { name: 'Board', label: 'Доска', icon: KanbanIcon },
  { name: 'Orders', label: 'Заказы', icon: ClipboardTextIcon },
  { name: 'Stock', label: 'Склад', icon: PackageIcon },
  { name: 'Clients', label: 'Клиенты', icon: UsersIcon },
  { name: 'More', label: 'Ещё', icon: DotsThreeCircleIcon },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();

  return (
    <BottomControls
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 8) }]}
    >
      {TABS.map(({ name, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'brandText' : 'secondary';

        return (
          <PressableView
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.iconBox, isSelected && styles.selectedIconBox]}>
              <Icon icon={icon} size={24} color={color} weight={isSelected ? 'regular' : 'light'} />
            </View>
            <Text
              variant="caption"
              color={color}
              maxFontSizeMultiplier={1.2}
              style={isSelected && styles.selectedLabel}
            >
              {label}
            </Text>
          </PressableView>
        );
      })}
    </BottomControls>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: 8,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  iconBox: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADII.tile,
    backgroundColor: colors.surface,
  },
  selectedIconBox: { backgroundColor: colors.brandTint },
  selectedLabel: { fontWeight: '700' },
}));
