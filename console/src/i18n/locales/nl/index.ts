import accessLog from './accessLog.json';
import account from './account.json';
import agenda from './agenda.json';
import appointments from './appointments.json';
import auth from './auth.json';
import clients from './clients.json';
import common from './common.json';
import dossier from './dossier.json';
import errors from './errors.json';
import media from './media.json';
import practice from './practice.json';

export const resources = {
  accessLog,
  account,
  agenda,
  appointments,
  auth,
  clients,
  common,
  dossier,
  errors,
  media,
  practice,
};
