import account from './en/account.json';
import activities from './en/activities.json';
import battles from './en/battles.json';
import challenges from './en/challenges.json';
import chat from './en/chat.json';
import common from './en/common.json';
import fileImport from './en/fileImport.json';
import firstRide from './en/firstRide.json';
import friends from './en/friends.json';
import home from './en/home.json';
import locations from './en/locations.json';
import moderation from './en/moderation.json';
import notifications from './en/notifications.json';
import rideDay from './en/rideDay.json';
import ridePlan from './en/ridePlan.json';
import rides from './en/rides.json';
import routeEditor from './en/routeEditor.json';
import routes from './en/routes.json';
import sharing from './en/sharing.json';
import weekly from './en/weekly.json';
import wizard from './en/wizard.json';

export const en = {
  account,
  activities,
  battles,
  challenges,
  chat,
  common,
  fileImport,
  firstRide,
  friends,
  home,
  locations,
  moderation,
  notifications,
  rideDay,
  ridePlan,
  rides,
  routeEditor,
  routes,
  sharing,
  weekly,
  wizard,
};
