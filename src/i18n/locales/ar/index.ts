import attendance from './attendance.json';
import card from './card.json';
import children from './children.json';
import common from './common.json';
import contact from './contact.json';
import errors from './errors.json';
import exams from './exams.json';
import family from './family.json';
import fees from './fees.json';
import grades from './grades.json';
import home from './home.json';
import login from './login.json';
import notifications from './notifications.json';
import report from './report.json';
import schedule from './schedule.json';
import settings from './settings.json';

export const ar = {
  attendance,
  card,
  children,
  common,
  contact,
  errors,
  exams,
  family,
  fees,
  grades,
  home,
  login,
  notifications,
  report,
  schedule,
  settings,
};
