import { randomUUID } from 'node:crypto';
import { enterRide } from '../support/activityControls';
import { openScreen } from '../support/appControls';
import { LONGEST_NAME } from '../support/longestTexts';
import { addMatchingActivity } from '../support/rides';

const createLongNamedRider = ({ createRider }) => createRider({ displayName: LONGEST_NAME });

function pressRow(labelKey) {
  return ({ page, t }) => page.getByRole('button', { name: t(`account:${labelKey}`) }).click();
}

async function requestCode({ page, t }, email = `aiko.${randomUUID().slice(0, 4)}@example.com`) {
  await page.getByRole('textbox').fill(email);
  await pressRow('signIn.sendCode')({ page, t });
}

function enterCode(code) {
  return async ({ page, t }) => {
    await requestCode({ page, t });
    await page.getByLabel(t('account:emailCode.label')).fill(code);
  };
}

function createNewRider({ createRider }) {
  return createRider({ displayName: 'Rider 4821', area: null, isOnboarded: false });
}

async function createRiderWithActivity(fixtures, activityFields) {
  const rider = await createNewRider(fixtures);
  await addMatchingActivity(rider, activityFields);
  return rider;
}

export const scenarios = [
  { name: 'sign-in', login: null },
  { name: 'sign-in-invalid', login: null, steps: context => requestCode(context, 'aiko') },
  { name: 'sign-in-error', login: null, failing: ['createEmailCode'], steps: requestCode },
  {
    name: 'sign-in-busy',
    login: null,
    loading: ['createSession'],
    steps: pressRow('signIn.google'),
  },
  { name: 'sign-in-offline', login: null, isOffline: true },
  {
    name: 'sign-in-expired',
    login: createLongNamedRider,
    // `params` runs just before the app opens.
    async params({ rider }) {
      await rider.delete('/v1/auth/sessions/current');
    },
    steps: ({ page }) => page.getByRole('textbox').waitFor(),
  },
  { name: 'code', login: null, steps: enterCode('482') },
  { name: 'code-busy', login: null, loading: ['createSession'], steps: enterCode('482913') },
  { name: 'code-wrong', login: null, steps: enterCode('482913') },
  { name: 'code-error', login: null, failing: ['createSession'], steps: enterCode('482913') },
  { name: 'onboarding', login: createNewRider },
  { name: 'onboarding-invalid', login: createNewRider, steps: pressRow('onboarding.continue') },
  {
    name: 'onboarding-skip',
    login: createNewRider,
    steps: async ({ page, t }) => {
      await page.getByRole('textbox').fill('Aiko');
      await pressRow('onboarding.skip.action')({ page, t });
    },
  },
  { name: 'onboarding-offline', login: createNewRider, isOffline: true },
  { name: 'onboarding-area', login: createNewRider, steps: pressRow('region.area_JP') },
  { name: 'onboarding-rides', login: createNewRider, screen: 'OnboardingRides' },
  {
    name: 'onboarding-ready',
    screen: 'OnboardingRides',
    login: createRiderWithActivity,
  },
  {
    name: 'onboarding-eased',
    screen: 'OnboardingRides',
    login: fixtures => createRiderWithActivity(fixtures, { startedAt: '2026-01-10T00:00:00Z' }),
    isFullHeight: true,
  },
  { name: 'you', screen: 'You' },
  { name: 'you-curator', screen: 'You', login: 'curator', isFullHeight: true },
  { name: 'you-new', screen: 'You', login: createLongNamedRider },
  { name: 'you-returning', screen: 'You', login: 'returning' },
  { name: 'you-loading', screen: 'You', loading: ['getFitnessProfile'] },
  { name: 'you-error', screen: 'You', failing: ['getFitnessProfile'] },
  { name: 'admin', screen: 'Admin', login: 'curator' },
  { name: 'settings', screen: 'Settings', isFullHeight: true },
  { name: 'settings-us', screen: 'Settings', login: 'us', isFullHeight: true },
  {
    name: 'settings-units',
    screen: 'Settings',
    login: createLongNamedRider,
    steps: pressRow('units.title'),
  },
  {
    name: 'settings-sign-out',
    screen: 'ManualActivity',
    isOffline: true,
    steps: async ({ page, t }) => {
      await enterRide(page, { distance: '52', hours: '2' }, t);
      const toast = page.getByText(t('activities:manual.queued'));
      await toast.waitFor();
      await toast.waitFor({ state: 'hidden' });
      await openScreen(page, 'Settings');
      await pressRow('signOut.action')({ page, t });
    },
  },
  { name: 'settings-offline', screen: 'Settings', isOffline: true },
  { name: 'edit-profile', screen: 'EditProfile' },
  { name: 'edit-profile-empty', screen: 'EditProfile', login: createLongNamedRider },
  {
    name: 'settings-town',
    screen: 'Settings',
    steps: async ({ page, t }) => {
      await pressRow('region.homeTown')({ page, t });
      await page.getByRole('textbox').fill('Kama');
      await page
        .getByText(/Kamakura|鎌倉/)
        .first()
        .waitFor();
    },
  },
  {
    name: 'settings-country-loading',
    screen: 'Settings',
    loading: ['listCountries'],
    steps: pressRow('region.country'),
  },
  {
    name: 'settings-exporting',
    screen: 'Settings',
    loading: ['exportAccountData'],
    steps: pressRow('export.title'),
  },
  { name: 'about', screen: 'About', isFullHeight: true },
  { name: 'licenses', screen: 'Licenses' },
  {
    name: 'licenses-text',
    screen: 'Licenses',
    steps: ({ page }) => page.getByText('@babel/runtime').click(),
  },
  { name: 'delete', screen: 'DeleteAccount' },
  { name: 'delete-confirm', screen: 'DeleteAccount', steps: pressRow('deletion.action') },
];
