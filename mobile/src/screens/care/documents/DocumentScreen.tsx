import type { Schema } from '@kiem/common/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Skeleton, SkeletonBlock } from '../../../components/feedback/Skeleton';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { Card } from '../../../components/surfaces/Card';
import { useDocuments } from '../../../hooks/care/useDocuments';
import { useMediaFile } from '../../../hooks/care/useMediaFile';
import { usePdfView } from '../../../hooks/care/usePdfView';
import type { RootScreenProps } from '../../../navigation/routes';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { ILLUSTRATIONS } from '../../../theme/illustrations';
import { SCREEN_INSET, spacing } from '../../../theme/metrics';
import { useMediaFailureText } from '../shared/useMediaFailureText';
import { useSharedItem } from '../shared/useSharedItem';
import { ViewerHeader } from '../shared/ViewerHeader';
import { DocumentActions } from './DocumentActions';
import { getDocumentTitle } from './getDocumentTitle';

const SKELETON_LINE_WIDTHS = ['50%', '100%', '90%', '100%', '70%', '100%', '85%'] as const;

export function DocumentScreen({ navigation, route }: RootScreenProps<'Document'>) {
  const document = useSharedItem(useDocuments(), route.params.documentId);
  return document ? (
    <DocumentViewer document={document} onClose={() => navigation.goBack()} />
  ) : null;
}

interface DocumentViewerProps {
  document: Schema<'ClientDocument'>;
  onClose: () => void;
}

function DocumentViewer({ document, onClose }: DocumentViewerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const PdfView = usePdfView();
  const { status, uri, retry } = useMediaFile(document.storageKey, 'pdf');
  const failure = useMediaFailureText(status === 'offline');
  const [page, setPage] = useState(1);
  const [hasRenderFailed, setHasRenderFailed] = useState(false);
  const title = getDocumentTitle(t, document);
  const isShown = uri !== null && !hasRenderFailed;
  useAnnouncement(isShown || status === 'loading' ? undefined : failure.title);

  return (
    <View style={styles.screen}>
      <ViewerHeader
        title={title}
        subtitle={
          isShown
            ? t('care.documents.page', { position: page, total: document.pageCount })
            : t('care.documents.pageCount', { count: document.pageCount })
        }
        onClose={onClose}
      />
      {isShown ? (
        // eslint-disable-next-line react-hooks/static-components -- PdfView is a gateway, the same on every render.
        <PdfView
          uri={uri}
          accessibilityLabel={title}
          onPageChange={setPage}
          onError={() => setHasRenderFailed(true)}
          style={styles.pdf}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.placeholder}>
          {status === 'loading' ? (
            <Skeleton>
              <Card style={styles.skeletonPage}>
                {SKELETON_LINE_WIDTHS.map((width, index) => (
                  <SkeletonBlock key={index} width={width} height={14} />
                ))}
              </Card>
            </Skeleton>
          ) : (
            <EmptyState
              illustration={status === 'offline' ? ILLUSTRATIONS.offline : ILLUSTRATIONS.error}
              {...failure}
            >
              <Button
                label={t('common.retry')}
                onPress={() => {
                  setHasRenderFailed(false);
                  retry();
                }}
              />
            </EmptyState>
          )}
        </ScrollView>
      )}
      {/* A file that this viewer cannot draw may still open in another app. */}
      {uri !== null && <DocumentActions document={document} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  pdf: { flex: 1, backgroundColor: colors.neutralContainer },
  placeholder: { flexGrow: 1, padding: SCREEN_INSET },
  skeletonPage: { aspectRatio: 210 / 297, gap: spacing.lg, padding: spacing.xxl },
}));
