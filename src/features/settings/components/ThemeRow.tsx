import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, OptionSheet } from '@/components';
import { THEME_PREFERENCES, useThemePreference } from '@/theme/themePreference';

const THEME_ICONS = { system: Smartphone, light: Sun, dark: Moon };

export function ThemeRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { preference = 'system', setPreference } = useThemePreference();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={SunMoon}
        tone="fat"
        title={t('theme.title')}
        subtitle={t(`theme.${preference}`)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('theme.title')}
        options={THEME_PREFERENCES.map((option) => ({
          value: option,
          label: t(`theme.${option}`),
          icon: THEME_ICONS[option],
        }))}
        value={preference}
        onChange={setPreference}
      />
    </>
  );
}
