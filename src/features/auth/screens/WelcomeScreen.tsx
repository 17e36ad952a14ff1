import { useNavigation } from '@react-navigation/native';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Column, Icon, Row, Screen, Text, useIsCompact } from '@/components';
import { AuthFailureBanner, EmailField, useRequestCode } from '@/components/auth';
import { createStyles, spacing } from '@/theme';

import { emailFormSchema } from '../authForms';
import { FoodCollage } from '../components/FoodCollage';
import { useAuthForm } from '../hooks/useAuthForm';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const styles = useStyles();
  const isCompact = useIsCompact();
  const navigation = useNavigation();
  const requestCode = useRequestCode('sign_in');
  const form = useAuthForm({
    schema: emailFormSchema,
    defaultValues: { email: '' },
    async onSubmit({ email }) {
      await requestCode(email);
      navigation.navigate('SignInCode', { email });
    },
  });

  return (
    <Screen onBack={null}>
      {/* On a small screen the collage gives its height to a failure's message. */}
      {isCompact && form.failure ? <View /> : <FoodCollage />}
      <Row gap="md">
        <View style={styles.logo}>
          <Icon icon={Sprout} size={24} color="onPrimary" />
        </View>
        <Text variant="title">{t('common:appName')}</Text>
      </Row>
      <Text
        variant={isCompact ? 'title' : 'display'}
        role="heading"
        style={!isCompact && styles.headline}
      >
        {t('welcome.headline')}
      </Text>
      <Text variant={isCompact ? 'body' : 'input'} color="textSecondary">
        {t('welcome.introduction')}
      </Text>
      <Column style={styles.form}>
        <EmailField
          control={form.control}
          isLabelHidden
          placeholder={t('email.label')}
          enterKeyHint="send"
          onSubmitEditing={form.submitForm}
        />
        <AuthFailureBanner failure={form.failure} onRetry={form.submitForm} />
        <Column gap="xs">
          <Button
            label={t('welcome.sendCode')}
            isLoading={form.isPending}
            onPress={form.submitForm}
          />
          <Button
            variant="plain"
            label={t('welcome.usePassword')}
            onPress={() => navigation.navigate('PasswordSignIn', form.getValues())}
          />
        </Column>
      </Column>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  logo: { padding: spacing.sm, borderRadius: spacing.md, backgroundColor: colors.primary },
  headline: { fontSize: 31, lineHeight: 38 },
  form: { marginTop: spacing.sm, marginBottom: -spacing.xxl },
}));
