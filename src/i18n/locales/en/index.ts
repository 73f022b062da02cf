import common from './common.json';
import content from './content.json';
import kit from './kit.json';
import shell from './shell.json';
import today from './today.json';
import player from './player.json';
import coach from './coach.json';
import feedback from './feedback.json';
import programsTab from './programsTab.json';
import paywall from './paywall.json';
import catalog from './catalog.json';
import builder from './builder.json';
import diary from './diary.json';
import progress from './progress.json';
import onboarding from './onboarding.json';
import settings from './settings.json';
import data from './data.json';
import reminder from './reminder.json';
import surfaces from './surfaces.json';

export const ENGLISH_MESSAGES = {
  ...content,
  common,
  kit,
  shell,
  today,
  player,
  coach,
  feedback,
  programsTab,
  paywall,
  catalog,
  builder,
  diary,
  progress,
  onboarding,
  settings,
  data,
  reminder,
  surfaces,
};
