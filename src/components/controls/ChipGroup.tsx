import type { ReactElement } from 'react';

import { Row } from '../base/Stack';
import { Chip } from './Chip';
import { type Option, toggleValue } from './option';

interface ChipGroupProps<Value> {
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

/** Wrapping chips with multiple selection. */
export function ChipGroup<Value extends string | number>({
  options,
  values,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <Row wrap>
      {options.map(({ value, label, icon }) => (
        <Chip
          key={value}
          role="checkbox"
          label={label}
          icon={icon}
          isSelected={values.includes(value)}
          onPress={() => onChange(toggleValue(values, value))}
        />
      ))}
    </Row>
  );
}
