import { LINK_PATHS } from '../domain/links.js';
import { definePage } from './definePage.js';

const ANDROID_PACKAGE_NAME = 'app.ashinami';

function buildAppleAssociation({ appleAppIds }) {
  const components = Object.values(LINK_PATHS).map(path => ({ '/': `${path}/*` }));
  return { applinks: { details: appleAppIds.map(appId => ({ appIDs: [appId], components })) } };
}

function buildAndroidAssociation({ androidCertFingerprints }) {
  return androidCertFingerprints.map(fingerprint => ({
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: ANDROID_PACKAGE_NAME,
      sha256_cert_fingerprints: [fingerprint],
    },
  }));
}

/** iOS and Android read these to verify that the app may open this host's links. */
export const associationFiles = [
  definePage({
    path: '/.well-known/apple-app-site-association',
    handle: ({ response, configuration }) => response.json(buildAppleAssociation(configuration)),
  }),
  definePage({
    path: '/.well-known/assetlinks.json',
    handle: ({ response, configuration }) => response.json(buildAndroidAssociation(configuration)),
  }),
];
