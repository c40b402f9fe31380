import { es } from 'date-fns/locale/es';

import type { DateFormats } from '../../loadLocale';
import about from './about.json';
import auth from './auth.json';
import care from './care.json';
import common from './common.json';
import errors from './errors.json';
import extras from './extras.json';
import settings from './settings.json';

export const messages = { about, auth, care, common, errors, extras, settings };

export const dateFormats: DateFormats = {
  locale: es,
  patterns: {
    dayMonth: "d 'de' MMMM",
    date: "d 'de' MMMM 'de' yyyy",
    weekdayDate: "EEEE, d 'de' MMMM 'de' yyyy",
    monthYear: "LLLL 'de' yyyy",
    shortWeekday: 'EEE',
  },
};
