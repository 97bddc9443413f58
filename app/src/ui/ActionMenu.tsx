import { compact } from 'es-toolkit';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { useState, type ReactNode } from 'react';
import type { IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { Column } from './layout';
import { ListRow } from './ListRow';
import type { PressHandler } from './PressableView';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconComponent;
  onPress: PressHandler;
  isDestructive?: boolean;
}

/** The header button that lists a screen's secondary actions. A false entry is skipped. */
export function ActionMenu({ actions }: { actions: (MenuAction | false)[] }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const availableActions = compact(actions);
  if (availableActions.length === 0) {
    return null;
  }

  function selectAction(action: MenuAction): void {
    setIsOpen(false);
    action.onPress();
  }

  return (
    <>
      <IconButton icon={DotsThreeIcon} label="Действия" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Действия" onClose={() => setIsOpen(false)}>
          <Column>
            {availableActions.map((action) => (
              <ListRow
                key={action.label}
                title={action.label}
                titleColor={action.isDestructive ? 'error' : 'text'}
                icon={action.icon}
                iconTone={action.isDestructive ? 'error' : 'brand'}
                trailing={null}
                onPress={() => selectAction(action)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
