import { zhCN } from 'date-fns/locale/zh-CN';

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
  locale: zhCN,
  patterns: {
    dayMonth: 'M月d日',
    date: 'yyyy年M月d日',
    weekdayDate: 'yyyy年M月d日 EEEE',
    monthYear: 'yyyy年M月',
    shortWeekday: 'EEE',
  },
};
