import { MAX_MEAL_TEXT_LENGTH } from '@sorrel/domain';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SearchField } from '@/components';
import { spacing } from '@/theme';

import type { TypedMealDraft } from '../draft/useMealDraft';
import { SearchContent } from './SearchContent';

export function SearchTab({ draft }: { draft: TypedMealDraft }): ReactElement {
  const { t } = useTranslation('addFood');
  const [text, setText] = useState('');
  // A keystroke renders only the field; searching and the lists follow at a lower priority.
  const deferredText = useDeferredValue(text.trim());
  return (
    <>
      <SearchField
        label={t('search.label')}
        maxLength={MAX_MEAL_TEXT_LENGTH}
        value={text}
        onChangeText={setText}
        style={styles.field}
      />
      <SearchContent text={deferredText} draft={draft} onChangeText={setText} />
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
