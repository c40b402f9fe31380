import { LANGUAGE_NAMES } from '@kiem/common/languages';
import { useTranslation } from 'react-i18next';
import { setAccountLanguage } from '@/api/account';
import { useAction } from '@/api/useAction';
import { Card } from '@/components/layout/Card';
import { PageHeader } from '@/components/layout/Headers';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import {
  CONSOLE_LANGUAGES,
  getLanguage,
  selectLanguage,
  type ConsoleLanguage,
} from '@/i18n/language';
import { useUser } from '@/session/contexts';
import { PasswordCard } from './PasswordCard';

function LanguageCard() {
  const { t } = useTranslation(['account', 'common']);
  const languageChange = useAction(async (language: ConsoleLanguage) => {
    await selectLanguage(language);
    await setAccountLanguage(language);
  });
  return (
    <Card title={t('common:navigation.language')}>
      <p className="mb-4 text-muted">{t('languageIntro')}</p>
      <ChoiceChips
        label={t('common:navigation.language')}
        options={CONSOLE_LANGUAGES.map((language) => ({
          value: language,
          label: LANGUAGE_NAMES[language],
        }))}
        value={getLanguage()}
        onChange={languageChange.mutate}
      />
    </Card>
  );
}

export function StaffAccountPage() {
  const { t } = useTranslation();
  return (
    <>
      <PageHeader title={t('navigation.account')} subtitle={useUser().email} />
      <div className="grid max-w-4xl items-start gap-5 lg:grid-cols-[3fr_2fr]">
        <PasswordCard />
        <LanguageCard />
      </div>
    </>
  );
}
