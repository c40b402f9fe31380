import { LANGUAGE_NAMES } from '@kiem/common/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/surfaces/ListRow';
import { useLanguage } from '../../i18n/useLanguage';
import { LanguageSheet } from './LanguageSheet';

export function LanguageRow() {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="globe-outline"
        title={t('settings.language.label')}
        description={LANGUAGE_NAMES[language]}
        onPress={() => setIsSheetOpen(true)}
      />
      <LanguageSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
