// This build holds zone rules for five years either side of its release (60 KB instead of 750 KB),
// so moment-timezone must be kept up to date.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import 'moment/locale/ja';

// Loading a locale also makes it the default.
moment.locale('en');

export { moment };
