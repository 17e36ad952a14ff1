import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../buttons/IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(fieldProps: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      isLabelHidden
      icon={Search}
      placeholder={fieldProps.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        fieldProps.value !== '' && (
          <IconButton
            variant="plain"
            icon={CircleX}
            label={t('actions.clear')}
            onPress={() => fieldProps.onChangeText('')}
          />
        )
      }
      {...fieldProps}
    />
  );
}
