import express from 'express';
import { contentSecurityPolicy } from 'helmet';
import { createAccessGuard } from '../middleware/createAccessGuard.js';
import { applyErrorStatus } from '../middleware/handleError.js';
import { pages } from './pages.js';
import { sendPage } from './sendPage.js';

const MAX_FORM_BYTES = 4096;

// Allows no script, and no request to another origin.
const restrictContent = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: "'none'",
    baseUri: "'none'",
    frameAncestors: "'none'",
    fontSrc: "'self'",
    formAction: "'self'",
    imgSrc: "'self'",
    styleSrc: "'self'",
  },
});

function preventIndexing(_request, response, next) {
  response.set('X-Robots-Tag', 'noindex, nofollow');
  next();
}

function handlePageError(error, _request, response, _next) {
  const { code, values } = applyErrorStatus(response, error);
  sendPage(response, 'error', { code, values });
}

export function createPageRouter(dependencies) {
  const router = express.Router().use(restrictContent, preventIndexing);
  for (const page of pages) {
    router[page.method](
      page.path,
      createAccessGuard(page, dependencies),
      express.urlencoded({ limit: MAX_FORM_BYTES }),
      (request, response) => page.handle({ ...dependencies, request, response, now: new Date() }),
    );
  }
  return router.use(handlePageError);
}
