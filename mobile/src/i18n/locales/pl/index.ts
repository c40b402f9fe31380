import { pl } from 'date-fns/locale/pl';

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
  locale: pl,
  patterns: {
    dayMonth: 'd MMMM',
    date: 'd MMMM yyyy',
    weekdayDate: 'EEEE, d MMMM yyyy',
    monthYear: 'LLLL yyyy',
    shortWeekday: 'EEE',
  },
};
