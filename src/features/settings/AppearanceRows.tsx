import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { THEME_PREFERENCES } from '../../core/session/vaultMeta';
import { LANGUAGE_NAMES, LANGUAGES, resolveLanguage } from '../../i18n/languages';
import { chooseOption } from '../../ui/dialogs';
import { Row } from '../../ui/Row';
import { useMetaValue, usePorts, useSession } from '../shell/appContext';
import { useAction } from '../shell/useAction';

const THEME_ICONS = { system: Smartphone, light: Sun, dark: Moon };

export function ThemeRow() {
  const { t } = useTranslation();
  const { meta } = useSession();
  const theme = useMetaValue('theme');

  const [changeTheme] = useAction(async () => {
    const chosenTheme = await chooseOption({
      title: t('settings.theme.title'),
      options: THEME_PREFERENCES.map((value) => ({
        value,
        title: t(`settings.theme.${value}`),
        icon: THEME_ICONS[value],
      })),
      selectedValue: theme,
    });
    if (chosenTheme) await meta.saveValues({ theme: chosenTheme });
  });

  return (
    <Row
      icon={SunMoon}
      title={t('settings.theme.title')}
      value={t(`settings.theme.${theme}`)}
      onPress={changeTheme}
    />
  );
}

export function LanguageRow() {
  const { t, i18n } = useTranslation();
  const { meta } = useSession();
  const { system } = usePorts();
  const languagePreference = useMetaValue('language');

  const [changeLanguagePreference] = useAction(async () => {
    const deviceLanguage = resolveLanguage(system.getPreferredLocales());
    const language = await chooseOption<string | null>({
      title: t('settings.language.title'),
      options: [
        { value: null, title: t('settings.language.device'), description: LANGUAGE_NAMES[deviceLanguage] },
        ...LANGUAGES.map((value) => ({ value, title: LANGUAGE_NAMES[value] })),
      ],
      selectedValue: languagePreference,
    });
    if (language !== undefined) await meta.saveValues({ language });
  });

  return (
    <Row
      icon={Languages}
      title={t('settings.language.title')}
      value={LANGUAGE_NAMES[resolveLanguage([i18n.language])]}
      onPress={changeLanguagePreference}
    />
  );
}
