// This build holds zone rules from 1970 to 2030 (150 KB instead of 750 KB). Imported activities
// need the past years. Replace it before rides can be planned in 2031.
import moment from 'moment-timezone/builds/moment-timezone-with-data-1970-2030';
import 'moment/locale/ja';

// Loading a locale also makes it the default.
moment.locale('en');

export { moment };
