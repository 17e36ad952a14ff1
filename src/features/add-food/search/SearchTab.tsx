import { MAX_MEAL_TEXT_LENGTH } from '@sorrel/domain';
import { type ReactElement, useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SearchField } from '@/components';
import { spacing } from '@/theme';

import { FoodDetailsSheet } from '../components/FoodDetailsSheet';
import type { TypedMealDraft } from '../draft/useMealDraft';
import { useServingActions } from '../hooks/useServingActions';
import { SearchContent } from './SearchContent';

export function SearchTab({ draft }: { draft: TypedMealDraft }): ReactElement {
  const { t } = useTranslation('addFood');
  const [text, setText] = useState('');
  // A keystroke renders only the field; searching and the lists follow at a lower priority.
  const deferredText = useDeferredValue(text.trim());
  const clearText = useCallback(() => setText(''), []);
  const { actions, details } = useServingActions(draft, clearText);

  return (
    <>
      <SearchField
        label={t('search.label')}
        maxLength={MAX_MEAL_TEXT_LENGTH}
        value={text}
        onChangeText={setText}
        style={styles.field}
      />
      <SearchContent text={deferredText} draft={draft} actions={actions} onChangeText={setText} />
      <FoodDetailsSheet {...details} />
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
