import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { renderComponent } from '../../../test/support/renderComponent';
import { pressButton } from '../../../test/support/screenActions';
import { Button } from '../buttons/Button';
import { TextField } from '../fields/TextField';
import { Sheet } from './Sheet';
import { SheetFooter } from './SheetFooter';
import { useToast } from './ToastProvider';

function NoteEditor({ hasUnsavedChanges = false, onUndo = jest.fn() }) {
  const [isOpen, setIsOpen] = useState(false);
  const showToast = useToast();
  return (
    <>
      <Button label="Edit" onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Note"
        hasUnsavedChanges={hasUnsavedChanges}
      >
        <TextField label="Text" />
        <Button label="Delete" onPress={() => showToast({ message: 'Deleted', onUndo })} />
      </Sheet>
    </>
  );
}

test('hides the screen from assistive technology while a sheet is open', async () => {
  renderComponent(<NoteEditor />);
  await pressButton('Edit');

  expect(await screen.findByLabelText('Text')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('dismisses the keyboard of the screen when a sheet opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  renderComponent(<NoteEditor />);
  await pressButton('Edit');
  await screen.findByLabelText('Text');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('unmounts the content of a closed sheet', async () => {
  renderComponent(<NoteEditor />);
  await pressButton('Edit');
  await pressButton('Close');

  await waitFor(() =>
    expect(screen.queryByLabelText('Text', { includeHiddenElements: true })).toBeNull(),
  );
});

test('resets the content of a sheet that reopens during its closing animation', async () => {
  renderComponent(<NoteEditor />);
  await pressButton('Edit');
  fireEvent.changeText(await screen.findByLabelText('Text'), 'draft');
  await pressButton('Close');
  await pressButton('Edit');

  expect(await screen.findByLabelText('Text')).toHaveDisplayValue('');
});

test('keeps a sheet with unsaved changes open after Keep editing', async () => {
  renderComponent(<NoteEditor hasUnsavedChanges />);
  await pressButton('Edit');
  await pressButton('Close');
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Text')).toBeOnTheScreen();
});

test('offers Undo above an open sheet, once', async () => {
  const onUndo = jest.fn();
  renderComponent(<NoteEditor onUndo={onUndo} />);
  await pressButton('Edit');
  await pressButton('Delete');
  await pressButton('Undo');

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});

test('renders a SheetFooter with the current state of the content', async () => {
  function NoteForm() {
    const [text, setText] = useState('');
    return (
      <>
        <TextField label="Text" onChangeText={setText} />
        <SheetFooter>
          <Button label={`Save ${text}`} onPress={jest.fn()} />
        </SheetFooter>
      </>
    );
  }
  renderComponent(
    <Sheet isOpen onClose={jest.fn()} title="Note">
      <NoteForm />
    </Sheet>,
  );
  fireEvent.changeText(await screen.findByLabelText('Text'), 'draft');

  expect(screen.getByRole('button', { name: 'Save draft' })).toBeOnTheScreen();
});

test('hides a toast when its message is tapped', async () => {
  renderComponent(<NoteEditor />);
  await pressButton('Edit');
  await pressButton('Delete');
  fireEvent.press(screen.getByText('Deleted'));

  expect(screen.queryByText('Deleted')).toBeNull();
});
