import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';

// App Store Connect rejects a build that links one of these APIs without its purpose string, even
// when the app never calls it.
const PURPOSE_KEYS_BY_API = {
  AVCaptureDevice: 'NSCameraUsageDescription',
  CBCentralManager: 'NSBluetoothAlwaysUsageDescription',
  CMMotionActivityManager: 'NSMotionUsageDescription',
  CNContactStore: 'NSContactsUsageDescription',
  EKEventEditViewController: 'NSContactsUsageDescription',
  EKEventStore: 'NSCalendarsUsageDescription',
  PHPhotoLibrary: 'NSPhotoLibraryUsageDescription',
  requestAlwaysAuthorization: 'NSLocationAlwaysAndWhenInUseUsageDescription',
  requestWhenInUseAuthorization: 'NSLocationWhenInUseUsageDescription',
};

function readIosSources(directory) {
  return readdirSync(directory, { recursive: true })
    .filter(file => /\.(m|mm|swift)$/.test(file))
    .map(file => readFileSync(path.join(directory, file), 'utf8'));
}

const packageDirectories = Object.keys(dependencies).map(name => path.join('node_modules', name));
const sources = ['ios/Ashinami', ...packageDirectories].flatMap(readIosSources);
const requiredKeys = Object.entries(PURPOSE_KEYS_BY_API)
  .filter(([apiName]) => sources.some(source => source.includes(apiName)))
  .map(([, key]) => key);

it.each(['Info.plist', 'en.lproj/InfoPlist.strings', 'ja.lproj/InfoPlist.strings'])(
  'has a purpose string in %s for each protected API that the app links',
  file => {
    const text = readFileSync(path.join('ios/Ashinami', file), 'utf8');

    expect(new Set(text.match(/NS\w+UsageDescription/g))).toEqual(new Set(requiredKeys));
  },
);
