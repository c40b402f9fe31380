import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../../components/overlays/OverlayProvider';
import { useNewItems } from '../../../hooks/care/useNewItems';

/** Returns the item that a detail screen shows, marks it seen, and goes back once it is unshared. */
export function useSharedItem<Item extends { id: string }>(
  items: readonly Item[],
  itemId: string,
): Item | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { showToast } = useOverlays();
  const { markSeen } = useNewItems();
  const item = items.find(({ id }) => id === itemId);
  const shouldGoBack = isFocused && item === undefined;

  useEffect(() => {
    markSeen([itemId]);
  }, [itemId, markSeen]);

  useEffect(() => {
    if (!shouldGoBack) return;
    showToast(t('care.noLongerShared'), 'info');
    navigation.goBack();
  }, [navigation, shouldGoBack, showToast, t]);

  return item;
}
