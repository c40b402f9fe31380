import careEndedDark from '../../assets/illustrations/care-ended-dark.webp';
import careEnded from '../../assets/illustrations/care-ended.webp';
import emptyAppointmentsDark from '../../assets/illustrations/empty-appointments-dark.webp';
import emptyAppointments from '../../assets/illustrations/empty-appointments.webp';
import emptyDocumentsDark from '../../assets/illustrations/empty-documents-dark.webp';
import emptyDocuments from '../../assets/illustrations/empty-documents.webp';
import emptyScansDark from '../../assets/illustrations/empty-scans-dark.webp';
import emptyScans from '../../assets/illustrations/empty-scans.webp';
import emptyStateDark from '../../assets/illustrations/empty-state-dark.webp';
import emptyState from '../../assets/illustrations/empty-state.webp';
import errorDark from '../../assets/illustrations/error-dark.webp';
import error from '../../assets/illustrations/error.webp';
import headerDark from '../../assets/illustrations/header-dark.webp';
import header from '../../assets/illustrations/header.webp';
import lockedDark from '../../assets/illustrations/locked-dark.webp';
import locked from '../../assets/illustrations/locked.webp';
import mailDark from '../../assets/illustrations/mail-dark.webp';
import mail from '../../assets/illustrations/mail.webp';
import notificationsDark from '../../assets/illustrations/notifications-dark.webp';
import notifications from '../../assets/illustrations/notifications.webp';
import offlineDark from '../../assets/illustrations/offline-dark.webp';
import offline from '../../assets/illustrations/offline.webp';
import trimester1Dark from '../../assets/illustrations/trimester-1-dark.webp';
import trimester1 from '../../assets/illustrations/trimester-1.webp';
import trimester2Dark from '../../assets/illustrations/trimester-2-dark.webp';
import trimester2 from '../../assets/illustrations/trimester-2.webp';
import trimester3Dark from '../../assets/illustrations/trimester-3-dark.webp';
import trimester3 from '../../assets/illustrations/trimester-3.webp';
import welcomeDark from '../../assets/illustrations/welcome-dark.webp';
import welcome from '../../assets/illustrations/welcome.webp';

export interface IllustrationSource {
  light: number;
  dark: number;
  aspectRatio: number;
}

const STATE_RATIO = 240 / 220;
const TRIMESTER_RATIO = 240 / 300;

export const ILLUSTRATIONS = {
  welcome: { light: welcome, dark: welcomeDark, aspectRatio: 390 / 470 },
  header: { light: header, dark: headerDark, aspectRatio: 390 / 190 },
  emptyState: { light: emptyState, dark: emptyStateDark, aspectRatio: STATE_RATIO },
  trimester1: { light: trimester1, dark: trimester1Dark, aspectRatio: TRIMESTER_RATIO },
  trimester2: { light: trimester2, dark: trimester2Dark, aspectRatio: TRIMESTER_RATIO },
  trimester3: { light: trimester3, dark: trimester3Dark, aspectRatio: TRIMESTER_RATIO },
  emptyAppointments: {
    light: emptyAppointments,
    dark: emptyAppointmentsDark,
    aspectRatio: STATE_RATIO,
  },
  emptyScans: { light: emptyScans, dark: emptyScansDark, aspectRatio: STATE_RATIO },
  emptyDocuments: { light: emptyDocuments, dark: emptyDocumentsDark, aspectRatio: STATE_RATIO },
  offline: { light: offline, dark: offlineDark, aspectRatio: STATE_RATIO },
  error: { light: error, dark: errorDark, aspectRatio: STATE_RATIO },
  locked: { light: locked, dark: lockedDark, aspectRatio: STATE_RATIO },
  mail: { light: mail, dark: mailDark, aspectRatio: STATE_RATIO },
  notifications: { light: notifications, dark: notificationsDark, aspectRatio: STATE_RATIO },
  careEnded: { light: careEnded, dark: careEndedDark, aspectRatio: STATE_RATIO },
} satisfies Record<string, IllustrationSource>;
