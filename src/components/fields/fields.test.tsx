import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { pickDateTime } from '../../../test/support/pickDateTime';
import { renderComponent } from '../../../test/support/renderComponent';
import { DateField } from './DateField';
import { NumberField } from './NumberField';
import { TimeField } from './TimeField';

describe('NumberField', () => {
  function AmountField() {
    const [value, setValue] = useState<number | null>(1);
    return <NumberField label="Amount" value={value} onChange={setValue} />;
  }

  test.each([
    ['1,51', 1.51],
    ['', null],
    ['abc', NaN],
  ])('reports %j as %p', (text, expectedValue) => {
    const onChange = jest.fn();
    renderComponent(<NumberField label="Amount" value={1} onChange={onChange} />);
    fireEvent.changeText(screen.getByLabelText('Amount'), text);
    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });

  test.each(['2,', '2.50', 'abc'])('keeps the text %j as typed', (text) => {
    renderComponent(<AmountField />);
    fireEvent.changeText(screen.getByLabelText('Amount'), text);
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue(text);
  });

  test('shows a value that is changed from outside', () => {
    renderComponent(<NumberField label="Amount" value={1} onChange={jest.fn()} />);
    screen.rerender(<NumberField label="Amount" value={1200} onChange={jest.fn()} />);
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1200');
  });
});

test('announces the error of a field to screen readers', () => {
  renderComponent(<NumberField label="Amount" value={0} error="Too small" onChange={jest.fn()} />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Amount: Too small');
});

test('TimeField reports 8 pm as 20:00', async () => {
  const onChange = jest.fn();
  renderComponent(<TimeField label="Time" value="08:00" onChange={onChange} />);
  await pickDateTime('Time', new Date(2024, 0, 15, 20, 0));
  expect(onChange).toHaveBeenCalledWith('20:00');
});

test('DateField reports the local calendar date of the picked instant', async () => {
  const onChange = jest.fn();
  renderComponent(<DateField label="Date" value="2027-04-01" onChange={onChange} />);
  await pickDateTime('Date', new Date(2027, 3, 20, 23, 30));
  expect(onChange).toHaveBeenCalledWith('2027-04-20');
});
