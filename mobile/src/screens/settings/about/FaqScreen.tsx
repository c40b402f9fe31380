import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { Screen } from '../../../components/layout/Screen';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { Icon } from '../../../components/surfaces/Icon';
import { ListGroup } from '../../../components/surfaces/ListGroup';
import { ListRow } from '../../../components/surfaces/ListRow';
import { AppText } from '../../../components/text/AppText';
import type { SettingsScreenProps } from '../../../navigation/settingsRoutes';
import { spacing } from '../../../theme/metrics';

const FAQ_KEYS = [
  'urgent',
  'missingItem',
  'changeAppointment',
  'weekCount',
  'sharePhotos',
  'offline',
  'secondDossier',
  'otherPeople',
  'lostPhone',
  'careEnded',
  'cost',
] as const;

export function FaqScreen({ navigation }: SettingsScreenProps<'Faq'>) {
  const { t } = useTranslation();
  return (
    <Screen overline={t('about.overline')} title={t('about.faq.title')} onBack={navigation.goBack}>
      <ListGroup>
        {FAQ_KEYS.map((key) => (
          <FaqItem
            key={key}
            question={t(`about.faq.items.${key}.question`)}
            answer={t(`about.faq.items.${key}.answer`)}
          />
        ))}
      </ListGroup>
      <SectionHeading>{t('about.faq.notAnswered')}</SectionHeading>
      <Button
        variant="outlined"
        label={t('about.support.link')}
        onPress={() => navigation.navigate('Message', { kind: 'support' })}
      />
    </Screen>
  );
}

function FaqItem({ question, answer }: { question: string; answer: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        title={question}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'remove' : 'add'} color="accent" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <AppText color="textSecondary" style={styles.answer}>
          {answer}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  answer: { paddingBottom: spacing.lg },
});
