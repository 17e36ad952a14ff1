import type { Recipe } from '@sorrel/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row, Sheet } from '@/components';

import { AddToPlanForm } from './AddToPlanForm';
import { LogRecipeForm } from './LogRecipeForm';

/** The footer of a recipe page. */
export function RecipeActions({ recipe }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation(['recipes', 'plan', 'common']);
  const [openSheet, setOpenSheet] = useState<'plan' | 'log'>();

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  return (
    <Row>
      <Button
        variant="tinted"
        label={t('plan:add.title')}
        onPress={() => setOpenSheet('plan')}
        style={styles.button}
      />
      <Button label={t('detail.log')} onPress={() => setOpenSheet('log')} style={styles.button} />
      <Sheet
        isOpen={openSheet === 'plan'}
        onClose={closeSheet}
        title={t('plan:add.title')}
        subtitle={t('plan:add.hint')}
      >
        <AddToPlanForm recipe={recipe} onDone={closeSheet} />
      </Sheet>
      <Sheet
        isOpen={openSheet === 'log'}
        onClose={closeSheet}
        title={recipe.title}
        subtitle={t('common:days.today')}
      >
        <LogRecipeForm recipe={recipe} onDone={closeSheet} />
      </Sheet>
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
