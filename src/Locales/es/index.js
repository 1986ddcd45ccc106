import common from './common.json';
import counts from './counts.json';
import format from './format.json';
import interviews from './interviews.json';
import launch from './launch.json';
import pickers from './pickers.json';
import recordingNotification from './recordingNotification.json';
import refusals from './refusals.json';
import settings from './settings.json';
import signIn from './signIn.json';
import tabs from './tabs.json';
import toSend from './toSend.json';

export const es = {
  common,
  counts,
  format,
  interviews,
  launch,
  pickers,
  recordingNotification,
  refusals,
  settings,
  signIn,
  tabs,
  toSend,
};
