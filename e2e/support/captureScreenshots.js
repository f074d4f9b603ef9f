import { readdirSync } from 'node:fs';
import path from 'node:path';
import { captureScenario, listVariants } from './captureScenario';
import { test as demoTest } from './fixtures';

const filters = JSON.parse(process.env.SCREENSHOT_FILTERS);
const allFeatures = readdirSync('e2e/screenshots').map(fileName => path.basename(fileName, '.js'));

function filterByName(items, pattern = '') {
  return items.filter(({ name }) => new RegExp(pattern).test(name));
}

function registerScenario({ test, feature, scenario, language }) {
  const variants = filterByName(listVariants(language), filters.variant);
  if (variants.length === 0) {
    return;
  }
  test(`${feature}/${scenario.name} (${language})`, ({
    backend,
    anonymousClient,
    createRider,
    signInDemoRider,
    openApp,
  }) =>
    captureScenario({
      scenario,
      language,
      variants,
      outputPrefix: `screenshots/${feature}/${scenario.name}`,
      fixtures: { backend, anonymousClient, createRider, signInDemoRider, openApp },
    }));
}

for (const feature of filters.features.length > 0 ? filters.features : allFeatures) {
  // A feature's module may export its own `test`, to run on another backend.
  const { scenarios, test = demoTest } = require(`../screenshots/${feature}`);
  for (const scenario of filterByName(scenarios, filters.scenario)) {
    registerScenario({ test, feature, scenario, language: 'en' });
    registerScenario({ test, feature, scenario, language: 'ja' });
  }
}
