import { account } from './account';
import { car } from './car';
import { common } from './common';
import { corrections } from './corrections';
import { info } from './info';
import { map } from './map';
import { moderation } from './moderation';
import { onboarding } from './onboarding';
import { reminders } from './reminders';
import { report } from './report';
import { saved } from './saved';
import { settings } from './settings';
import { station } from './station';
import { trip } from './trip';

export const en = {
  account,
  car,
  common,
  corrections,
  info,
  map,
  moderation,
  onboarding,
  reminders,
  report,
  saved,
  settings,
  station,
  trip,
};
