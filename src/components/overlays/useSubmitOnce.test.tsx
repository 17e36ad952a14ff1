import { renderHook } from '@testing-library/react-native';

import { useSubmitOnce } from './useSubmitOnce';

test('ignores every action after the first, across renders', () => {
  const [deleteEntry, saveEntry] = [jest.fn(), jest.fn()];
  const { result, rerender } = renderHook(useSubmitOnce);

  result.current(deleteEntry);
  rerender(undefined);
  result.current(deleteEntry);
  result.current(saveEntry);

  expect(deleteEntry).toHaveBeenCalledTimes(1);
  expect(saveEntry).not.toHaveBeenCalled();
});
