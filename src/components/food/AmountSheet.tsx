import type { FoodAmount, FoodServing } from '@sorrel/domain';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../base/Stack';
import { Button } from '../buttons/Button';
import { Sheet } from '../overlays/Sheet';
import { SheetFooter } from '../overlays/SheetFooter';
import { useSubmitOnce } from '../overlays/useSubmitOnce';
import { describeFoodOrigin } from './describeFood';
import { PortionEditor } from './PortionEditor';

interface AmountFormProps {
  item: FoodServing;
  confirmLabel: string;
  onConfirm: (amount: FoodAmount) => void;
  /** Renders buttons before the confirm button. `amount` is `null` while the input is invalid. */
  renderActions?: (amount: FoodAmount | null) => ReactNode;
}

interface AmountSheetProps extends Omit<AmountFormProps, 'item'> {
  /** `null` closes the sheet. */
  item: FoodServing | null;
  /** Also called before `onConfirm`. */
  onClose: () => void;
  /** Replaces the brand or source below the title. */
  subtitle?: string;
}

function AmountForm({
  item,
  confirmLabel,
  onConfirm,
  renderActions,
}: AmountFormProps): ReactElement {
  const [amount, setAmount] = useState<FoodAmount | null>(item.amount);
  const submitOnce = useSubmitOnce();
  return (
    <>
      <PortionEditor food={item.food} initialAmount={item.amount} onChange={setAmount} />
      <SheetFooter>
        <Row>
          {renderActions?.(amount)}
          <Button
            label={confirmLabel}
            isDisabled={!amount}
            onPress={() => amount && submitOnce(() => onConfirm(amount))}
            style={styles.fill}
          />
        </Row>
      </SheetFooter>
    </>
  );
}

export function AmountSheet({
  item,
  onClose,
  onConfirm,
  subtitle,
  ...formProps
}: AmountSheetProps): ReactElement {
  return (
    <Sheet
      isOpen={item !== null}
      onClose={onClose}
      title={item?.food.name}
      subtitle={subtitle ?? (item ? describeFoodOrigin(item.food) : undefined)}
    >
      {item && (
        <AmountForm
          item={item}
          onConfirm={(amount) => {
            onClose();
            onConfirm(amount);
          }}
          {...formProps}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
