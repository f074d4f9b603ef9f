import moment from 'moment-timezone';
import 'moment/locale/ja';

// Loading a locale also makes it the default.
moment.locale('en');

export { moment };
