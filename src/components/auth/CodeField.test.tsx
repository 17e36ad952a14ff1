import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { renderComponent } from '../../../test/support/renderComponent';
import { CodeField } from './CodeField';

function CodeForm({ code }: { code: string }) {
  const { control } = useForm({ defaultValues: { code } });
  return <CodeField control={control} onComplete={() => undefined} />;
}

test.each([
  ['a code pasted after other digits replaces them', '12', '12654 321', '654321'],
  ['a code pasted into a full field replaces it', '111111', '111111654321', '654321'],
  ['a seventh typed digit is ignored', '111111', '1111112', '111111'],
])('%s', async (_, code, text, expectedCode) => {
  renderComponent(<CodeForm code={code} />);

  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), text);

  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue(expectedCode);
});
