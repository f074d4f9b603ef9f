import sharp from 'sharp';
import { buildAppUrl, buildShareUrl, LINK_PATHS } from '../domain/links.js';
import { requireRecord } from '../HttpError.js';
import { loadSharedRide } from '../services/rides/loadSharedRide.js';
import { loadTimeline } from '../services/rides/rideTimeline.js';
import { definePage } from './definePage.js';
import { presentSharedRide } from './presentSharedRide.js';
import { projectRoute } from './projectRoute.js';
import { getPageLanguage, renderTemplate, sendPage } from './sendPage.js';

const MAP_BOX = { width: 360, height: 170, paddingX: 28, paddingY: 22 };
// The line fits the central square, to which LINE crops the image.
const IMAGE_BOX = { width: 1200, height: 630, paddingX: 335, paddingY: 80 };
const IMAGE_RATE_LIMIT = { name: 'rideImage', maxCount: 60, windowS: 60, isPerProcess: true };

async function sendRidePage({ request, response, database, configuration, now }) {
  const ride = await loadSharedRide(database, request.params.token);
  if (!ride) {
    sendPage(response.status(404), 'message', { textKey: 'pages.revokedLink', iconName: 'unlink' });
    return;
  }
  // A chat app's crawler may send no Accept-Language.
  const language = getPageLanguage(request, ride.organiserLanguage);
  const timeline = await loadTimeline(database, { ride, route: ride.route, language });
  const content = presentSharedRide({ ...ride, timeline }, { language, now });
  const shareUrl = buildShareUrl(configuration.publicUrl, ride.shareToken);
  sendPage(response, 'ride', {
    ...content,
    language,
    line: projectRoute(ride.route, MAP_BOX),
    appUrl: buildAppUrl(LINK_PATHS.ride, ride.id),
    openGraph: {
      url: shareUrl,
      description: content.summary,
      image: `${shareUrl}/route.png`,
      'image:width': IMAGE_BOX.width,
      'image:height': IMAGE_BOX.height,
    },
  });
}

/** The image has no text, so it needs no installed font. */
async function sendRideImage({ request, response, database }) {
  const ride = requireRecord(await loadSharedRide(database, request.params.token));
  const svg = renderTemplate('rideImage', { line: projectRoute(ride.route, IMAGE_BOX) });
  const png = await sharp(Buffer.from(svg)).png().toBuffer();
  response.set('Cross-Origin-Resource-Policy', 'cross-origin').type('png').send(png);
}

export const ridePages = [
  definePage({ path: `${LINK_PATHS.sharedRide}/:token`, handle: sendRidePage }),
  definePage({
    path: `${LINK_PATHS.sharedRide}/:token/route.png`,
    rateLimit: IMAGE_RATE_LIMIT,
    handle: sendRideImage,
  }),
];
