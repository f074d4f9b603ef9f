import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { memoize } from 'es-toolkit';
import { Eta } from 'eta';
import { LANGUAGES, translateText } from '../i18n/translate.js';
import { getRequestLanguage } from '../middleware/getRequestLanguage.js';

const require = createRequire(import.meta.url);

const ICON_DIRECTORY = dirname(require.resolve('lucide-static/icons/flag.svg'));
const readIcon = memoize(name => readFileSync(join(ICON_DIRECTORY, `${name}.svg`), 'utf8'));

const eta = new Eta({ views: fileURLToPath(new URL('./templates', import.meta.url)), cache: true });

/** In a template, `<%= %>` escapes its value. `<%~ %>` does not, and is for icons and partials. */
export function renderTemplate(templateName, values) {
  return eta.render(templateName, { readIcon, ...values });
}

/** The `lang` query parameter takes precedence over Accept-Language. */
export function getPageLanguage(request, defaultLanguage) {
  const { lang } = request.query;
  return LANGUAGES.includes(lang) ? lang : getRequestLanguage(request, defaultLanguage);
}

/** A link cannot repeat a POST, so a form's result has none. */
function listLanguageLinks({ method, query }, language) {
  const otherLanguages = method === 'POST' ? [] : LANGUAGES.filter(lang => lang !== language);
  return otherLanguages.map(lang => ({
    language: lang,
    name: translateText(lang, 'pages.languageName'),
    url: `?${new URLSearchParams({ ...query, lang })}`,
  }));
}

/** Renders templates/`templateName`.eta, which reads `values`, `t` and `readIcon` from `it`. */
export function sendPage(response, templateName, values = {}) {
  const { language = getPageLanguage(response.req) } = values;
  const html = renderTemplate(templateName, {
    ...values,
    language,
    languageLinks: listLanguageLinks(response.req, language),
    storeLinks: response.app.locals.storeLinks,
    t: (key, textValues) => translateText(language, key, textValues),
  });
  response.send(html);
}
