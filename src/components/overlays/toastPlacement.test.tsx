import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

import { renderComponent } from '../../../test/support/renderComponent';
import { pressButton } from '../../../test/support/screenActions';
import { Button } from '../buttons/Button';
import { ActionBar } from '../layout/ActionBar';
import { Sheet } from './Sheet';
import { useToast } from './ToastProvider';

function ScreenWithFooter() {
  const [isOpen, setIsOpen] = useState(false);
  const showToast = useToast();
  return (
    <>
      <ActionBar>
        <Button label="Save" onPress={() => showToast({ message: 'Saved' })} />
        <Button label="Edit" onPress={() => setIsOpen(true)} />
      </ActionBar>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Note"
        footer={<Button label="Done" onPress={jest.fn()} />}
      >
        {null}
      </Sheet>
    </>
  );
}

async function setFooterHeight(buttonLabel: string, height: number) {
  fireEvent(await screen.findByText(buttonLabel), 'layout', {
    nativeEvent: { layout: { height } },
  });
}

function getToastBottom() {
  for (let view = screen.getByText('Saved').parent; view; view = view.parent) {
    const bottom = StyleSheet.flatten(view.props.style as ViewStyle | undefined)?.bottom;
    if (bottom !== undefined) return bottom;
  }
  return undefined;
}

beforeEach(async () => {
  renderComponent(<ScreenWithFooter />);
  await setFooterHeight('Save', 140);
  await pressButton('Save');
});

test('places a toast above the footer of the screen', () => {
  expect(getToastBottom()).toBe(140 + spacing.sm);
});

test('moves a toast to the footer of a sheet that opens', async () => {
  await pressButton('Edit');
  await setFooterHeight('Done', 80);

  expect(getToastBottom()).toBe(80 + spacing.sm);
});
