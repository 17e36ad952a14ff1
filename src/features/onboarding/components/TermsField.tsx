import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Checkbox, Column, Field, Row, Text, Touchable } from '@/components';
import type { ProfileFieldsProps } from '@/components/profile';
import { useServices } from '@/services/ServicesContext';
import { sizes, spacing } from '@/theme';

const DOCUMENT_IDS = ['terms', 'privacy', 'health'] as const;

export function TermsField({ control }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const { clock } = useServices();
  const { field, fieldState } = useController({ control, name: 'termsAcceptedAt' });
  return (
    <Column gap="none">
      <Field
        label={t('terms.label')}
        isLabelHidden
        isErrorAbove
        error={fieldState.error && t('terms.error')}
      >
        <Checkbox
          label={t('terms.label')}
          isChecked={typeof field.value === 'number'}
          onChange={(isChecked) => field.onChange(isChecked ? clock.now() : null)}
        />
      </Field>
      <Row wrap gap="none" style={styles.links}>
        {DOCUMENT_IDS.map((documentId) => (
          <Touchable
            key={documentId}
            role="link"
            onPress={() => navigation.navigate('LegalDocument', { documentId })}
            style={styles.link}
          >
            <Text variant="supporting" weight="semibold" color="primary">
              {t(`terms.links.${documentId}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  links: { marginLeft: 28 },
  link: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
});
