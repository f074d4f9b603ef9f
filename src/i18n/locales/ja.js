import account from './ja/account.json';
import activities from './ja/activities.json';
import battles from './ja/battles.json';
import challenges from './ja/challenges.json';
import chat from './ja/chat.json';
import common from './ja/common.json';
import fileImport from './ja/fileImport.json';
import firstRide from './ja/firstRide.json';
import friends from './ja/friends.json';
import home from './ja/home.json';
import locations from './ja/locations.json';
import moderation from './ja/moderation.json';
import notifications from './ja/notifications.json';
import rideDay from './ja/rideDay.json';
import ridePlan from './ja/ridePlan.json';
import rides from './ja/rides.json';
import routeEditor from './ja/routeEditor.json';
import routes from './ja/routes.json';
import sharing from './ja/sharing.json';
import weekly from './ja/weekly.json';
import wizard from './ja/wizard.json';

export const ja = {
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
