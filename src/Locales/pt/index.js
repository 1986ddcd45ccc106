import common from './common.json';
import consent from './consent.json';
import counts from './counts.json';
import format from './format.json';
import interview from './interview.json';
import interviews from './interviews.json';
import launch from './launch.json';
import media from './media.json';
import pickers from './pickers.json';
import plant from './plant.json';
import recordingNotification from './recordingNotification.json';
import records from './records.json';
import refusals from './refusals.json';
import settings from './settings.json';
import signIn from './signIn.json';
import tabs from './tabs.json';
import toSend from './toSend.json';

export const pt = {
  common,
  consent,
  counts,
  format,
  interview,
  interviews,
  launch,
  media,
  pickers,
  plant,
  recordingNotification,
  records,
  refusals,
  settings,
  signIn,
  tabs,
  toSend,
};
