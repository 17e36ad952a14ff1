import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { Action } from '../buttons/usePendingPress';
import { ListGroup } from '../content/ListGroup';
import { ListRow } from '../content/ListRow';
import { Sheet } from './Sheet';

export interface MenuAction extends Action {
  icon: LucideIcon;
  description?: string;
  isDestructive?: boolean;
}

interface MenuSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  actions: readonly MenuAction[];
}

/** Calls `onClose`, then the chosen action. */
export function MenuSheet({ actions, ...sheetProps }: MenuSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            aria-label={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : 'neutral'}
            accessory={null}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
