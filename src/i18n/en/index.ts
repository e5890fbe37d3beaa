import auth from './auth';
import calendar from './calendar';
import calls from './calls';
import clients from './clients';
import common from './common';
import errors from './errors';
import inbox from './inbox';
import messaging from './messaging';
import notes from './notes';
import quotes from './quotes';
import reports from './reports';
import requests from './requests';
import scheduled from './scheduled';
import settings from './settings';
import subscription from './subscription';
import sync from './sync';
import tasks from './tasks';
import templates from './templates';
import thread from './thread';

export default {
  auth,
  calendar,
  calls,
  clients,
  common,
  errors,
  inbox,
  messaging,
  notes,
  quotes,
  reports,
  requests,
  scheduled,
  settings,
  subscription,
  sync,
  tasks,
  templates,
  thread,
};
