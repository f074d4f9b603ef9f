import supertest from 'supertest';
import { expect, it } from 'vitest';
import { createLocalConfiguration } from '../../dev/localConfiguration.js';
import { createApp } from '../../src/app.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

const FINGERPRINT = Array(32).fill('AB').join(':');

setUpTestServer();

async function getAssociationFile(fileName, environment) {
  const configuration = createLocalConfiguration(environment);
  const app = createApp({ ...testServer.dependencies, configuration });
  return (await supertest(app).get(`/.well-known/${fileName}`)).body;
}

it('lets the iOS app open the links of rides and riders', async () => {
  const { applinks } = await getAssociationFile('apple-app-site-association', {
    APPLE_APP_IDS: 'ABCDE12345.app.ashinami',
  });

  expect(applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.app.ashinami'],
      components: [{ '/': '/r/*' }, { '/': '/rides/*' }, { '/': '/riders/*' }],
    },
  ]);
});

it("names the Android app's package and signing certificate", async () => {
  const statements = await getAssociationFile('assetlinks.json', {
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
  });

  expect(statements).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'app.ashinami',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});
