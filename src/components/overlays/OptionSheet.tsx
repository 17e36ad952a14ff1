import type { ReactElement } from 'react';

import { ListGroup } from '../content/ListGroup';
import { ListRow } from '../content/ListRow';
import { CheckMark } from '../controls/CheckMark';
import type { Option } from '../controls/option';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Single selection; choosing an option closes the sheet. */
export function OptionSheet<Value extends string | number>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {options.map((option) => (
          <ListRow
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            accessory={<CheckMark isChecked={option.value === value} />}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
