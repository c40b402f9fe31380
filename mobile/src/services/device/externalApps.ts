import { addMinutes } from 'date-fns/addMinutes';
import { Platform } from 'react-native';

import type { Gateways } from '../../gateways/Gateways';

export type OpenResult = 'opened' | 'copied';

export interface CalendarEntry {
  title: string;
  startsAt: string;
  durationMin: number;
  location: string | null;
}

export function createExternalApps({ linking, calendar }: Pick<Gateways, 'linking' | 'calendar'>) {
  async function openOrCopy(url: string, text: string): Promise<OpenResult> {
    if (await linking.openUrl(url)) return 'opened';
    await linking.copyText(text);
    return 'copied';
  }

  return {
    openMaps: (address: string) => {
      const prefix = Platform.OS === 'ios' ? 'maps://?daddr=' : 'geo:0,0?q=';
      return openOrCopy(prefix + encodeURIComponent(address), address);
    },
    openDialer: (phone: string) => openOrCopy(`tel:${phone.replace(/[^\d+]/g, '')}`, phone),
    openMailComposer: (email: string) =>
      openOrCopy(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`, email),
    openBrowser: (url: string) => linking.openBrowser(url),
    openSystemSettings: () => linking.openSystemSettings(),
    addToCalendar: ({ title, startsAt, durationMin, location }: CalendarEntry) => {
      const startDate = new Date(startsAt);
      const endDate = addMinutes(startDate, durationMin);
      return calendar.openEventDialog({ title, startDate, endDate, location });
    },
  };
}

export type ExternalApps = ReturnType<typeof createExternalApps>;
