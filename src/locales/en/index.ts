import { about } from './about';
import { assessment } from './assessment';
import { common } from './common';
import { coolDown } from './coolDown';
import { data } from './data';
import { distortions } from './distortions';
import { firstRun } from './firstRun';
import { help } from './help';
import { home } from './home';
import { journal } from './journal';
import { lock } from './lock';
import { mood } from './mood';
import { paths } from './paths';
import { practice } from './practice';
import { progress } from './progress';
import { quotes } from './quotes';
import { reminders } from './reminders';
import { settings } from './settings';
import { thoughts } from './thoughts';
import { widget } from './widget';

/** One i18next namespace per feature. */
export const en = {
  about,
  assessment,
  common,
  coolDown,
  data,
  distortions,
  firstRun,
  help,
  home,
  journal,
  lock,
  mood,
  paths,
  practice,
  progress,
  quotes,
  reminders,
  settings,
  thoughts,
  widget,
};
