import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@kiem/common/languages';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RadioRow } from '../../components/controls/RadioRow';
import { useAction } from '../../components/forms/useAction';
import { Sheet } from '../../components/overlays/Sheet';
import { Footnote } from '../../components/text/Footnote';
import { usePreferences } from '../../hooks/device/usePreferences';

interface LanguageSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function LanguageSheet({ isOpen, onClose }: LanguageSheetProps) {
  const { t } = useTranslation();
  const { language, setLanguage } = usePreferences();
  const { runAction } = useAction();

  function selectLanguage(selectedLanguage: Language) {
    onClose();
    runAction(() => setLanguage(selectedLanguage));
  }

  return (
    <Sheet isOpen={isOpen} title={t('settings.language.title')} onClose={onClose}>
      <View role="radiogroup">
        {LANGUAGES.map((option) => (
          <RadioRow
            key={option}
            title={LANGUAGE_NAMES[option]}
            isSelected={option === language}
            onSelect={() => selectLanguage(option)}
          />
        ))}
      </View>
      <Footnote icon="refresh-outline">{t('settings.language.restartHint')}</Footnote>
    </Sheet>
  );
}
