import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { Skeleton, SkeletonRows } from '../../../components/feedback/Skeleton';
import { ListScreen } from '../../../components/layout/ListScreen';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { Card } from '../../../components/surfaces/Card';
import { ListRow } from '../../../components/surfaces/ListRow';
import { Footnote } from '../../../components/text/Footnote';
import { useAccessLog } from '../../../hooks/care/useAccessLog';
import { translateErrorCode } from '../../../i18n/errorMessages';
import { useDateFormatter } from '../../../i18n/useDateFormatter';
import type { CareScreenProps } from '../../../navigation/routes';
import { ILLUSTRATIONS } from '../../../theme/illustrations';

export function AccessLogScreen({ navigation }: CareScreenProps<'AccessLog'>) {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const { entries, isLoading, error, hasMore, loadMore, reload } = useAccessLog();

  function renderPlaceholder() {
    if (isLoading) return <EntrySkeleton rowCount={4} />;
    if (error) return <ErrorState code={error} onRetry={reload} />;
    return (
      <EmptyState
        illustration={ILLUSTRATIONS.locked}
        title={t('care.accessLog.emptyTitle')}
        message={t('care.accessLog.emptyMessage')}
      />
    );
  }

  function renderFooter() {
    if (error) {
      return (
        <Banner tone="warning" message={translateErrorCode(t, error)}>
          <Button variant="text" size="small" label={t('common.retry')} onPress={loadMore} />
        </Banner>
      );
    }
    if (hasMore) return <EntrySkeleton rowCount={1} />;
    return <Footnote icon="help-circle-outline">{t('care.accessLog.questions')}</Footnote>;
  }

  return (
    <ListScreen
      overline={t('care.accessLog.overline')}
      title={t('care.accessLog.title')}
      description={t('care.accessLog.description')}
      onBack={() => navigation.goBack()}
      items={entries}
      renderItem={({ date, actorName, actorRole, action }, index) => (
        <>
          {date !== entries[index - 1]?.date && <SectionHeading>{formatDate(date)}</SectionHeading>}
          <Card style={styles.entry}>
            <ListRow
              icon={action === 'exported' ? 'download-outline' : 'eye-outline'}
              tone={action === 'exported' ? 'warning' : 'primary'}
              title={actorName}
              description={`${t(`care.accessLog.roles.${actorRole}`)} · ${t(`care.accessLog.actions.${action}`)}`}
            />
          </Card>
        </>
      )}
      onEndReached={hasMore && !error ? loadMore : undefined}
      placeholder={renderPlaceholder()}
      footer={renderFooter()}
    />
  );
}

function EntrySkeleton({ rowCount }: { rowCount: number }) {
  return (
    <Skeleton>
      <SkeletonRows rowCount={rowCount} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  entry: { paddingVertical: 0 },
});
