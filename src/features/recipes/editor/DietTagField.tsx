import { DIET_TAGS, type DietTag } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, Field } from '@/components';

const NO_TAG = 'none';

/** `undefined` means unknown contents; an empty list means that no tag applies. */
export function DietTagField({
  tags,
  onChange,
}: {
  tags: DietTag[] | undefined;
  onChange: (tags: DietTag[] | undefined) => void;
}): ReactElement {
  const { t } = useTranslation('recipes');
  const hasNoTag = tags?.length === 0;

  function changeValues(values: (DietTag | typeof NO_TAG)[]): void {
    if (values.length === 0) onChange(undefined);
    else if (!hasNoTag && values.includes(NO_TAG)) onChange([]);
    else onChange(values.filter((value) => value !== NO_TAG));
  }

  return (
    <Field label={t('editor.contents')} hint={t('editor.contentsHint')}>
      <ChipGroup<DietTag | typeof NO_TAG>
        options={[
          { value: NO_TAG, label: t('editor.noTags') },
          ...DIET_TAGS.map((tag) => ({ value: tag, label: t(`dietTags.${tag}`) })),
        ]}
        values={hasNoTag ? [NO_TAG] : (tags ?? [])}
        onChange={changeValues}
      />
    </Field>
  );
}
