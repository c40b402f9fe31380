import { findNotices, type AppointmentNotice } from '../../services/care/listOrder';
import { updateActiveContent } from '../../store/careStore';
import { useNow } from '../device/useNow';
import { useServices } from '../useServices';
import { useActiveContent } from './useActiveContent';
import { useActiveDossier } from './useActiveDossier';

export function useAppointmentNotices() {
  const { careStore } = useServices();
  const content = useActiveContent();
  // Ending care cancels the remaining appointments; after a loss they must not be pointed out.
  const isArchived = Boolean(useActiveDossier()?.archivedAt);
  const now = useNow();

  const notices =
    content && !isArchived
      ? findNotices(content.appointments.items, now).filter(
          ({ id }) => !content.dismissedNoticeIds.includes(id),
        )
      : [];

  function dismissNotice({ id }: AppointmentNotice): void {
    updateActiveContent(careStore, ({ dismissedNoticeIds }) => ({
      dismissedNoticeIds: [...dismissedNoticeIds, id],
    }));
  }

  return { notices, dismissNotice };
}
