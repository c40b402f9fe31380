import { LANGUAGE_NAMES } from '@kiem/common/languages';
import { Languages } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { selectLanguage } from '@/i18n/language';

/** Offers the language that is not in use, in that language. */
export function LanguageButton() {
  const { i18n } = useTranslation();
  const otherLanguage = i18n.language === 'nl' ? 'en' : 'nl';
  return (
    <Button
      variant="ghost"
      size="small"
      icon={Languages}
      lang={otherLanguage}
      className="text-muted"
      onClick={() => void selectLanguage(otherLanguage)}
    >
      {LANGUAGE_NAMES[otherLanguage]}
    </Button>
  );
}
