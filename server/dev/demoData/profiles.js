import sharp from 'sharp';
import { createReport } from '../../src/services/moderation/reports.js';
import { replacePhoto } from '../../src/services/profile/photos.js';
import { updateProfile } from '../../src/services/profile/updateProfile.js';
import { drawPortrait } from './drawPortrait.js';

const INTRODUCTIONS_BY_RIDER_KEY = {
  regular: 'Saturday mornings, mostly by the sea. Happy to take a turn on the front.',
  us: 'Headlands before work, Marin at the weekend. I stop for coffee.',
  curator: 'I ride the routes in the catalogue, slowly and with a notebook.',
  'tokyo-1': 'Coast roads and long lunches. I carry two spare tubes, and nobody rides home alone.',
  'tokyo-2': 'Steady on the flat, chatty on the climbs. Ask me about bakeries.',
  'tokyo-3': 'Early starts, home by ten.',
  'tokyo-5': 'From Bristol, in Tokyo since 2021. English and Japanese both welcome.',
  'tokyo-6': '週末は奥多摩か荒川にいます。峠は各自のペースで、頂上で必ず待ちます。',
  'osaka-2': '淀川と北摂が中心です。初めてのグループライドの方もお気軽にどうぞ。',
};

const PORTRAITS_BY_RIDER_KEY = {
  regular: {
    backdrop: 'sunset',
    colors: { skin: '#f0c19a', hair: '#2a2024', helmet: '#ffffff', jersey: '#2346e6' },
  },
  'tokyo-1': {
    backdrop: 'coast',
    colors: { skin: '#dfa97c', hair: '#22201f', helmet: '#ffffff', jersey: '#f2682a' },
    hasSunglasses: true,
  },
  'tokyo-2': {
    backdrop: 'mountain',
    colors: { skin: '#f6cfae', hair: '#33221d', helmet: '#ffc247', jersey: '#c2306b' },
    hasLongHair: true,
  },
  'tokyo-3': {
    backdrop: 'mountain',
    colors: { skin: '#e8b68c', hair: '#1d1b1c', helmet: '#d93636', jersey: '#20242e' },
    hasSunglasses: true,
  },
  'tokyo-5': {
    backdrop: 'coast',
    colors: { skin: '#fbd9c0', hair: '#b5622b', helmet: '#11a37f', jersey: '#ffd34d' },
    hasLongHair: true,
  },
};

/** Introductions and photos for some riders, and a report of one photo. */
export async function seedProfiles(transaction, { riders, now }) {
  const getRiderId = key => riders.find(rider => rider.key === key).id;

  for (const [key, introduction] of Object.entries(INTRODUCTIONS_BY_RIDER_KEY)) {
    await updateProfile(transaction, { userId: getRiderId(key), changes: { introduction } });
  }
  for (const [key, portrait] of Object.entries(PORTRAITS_BY_RIDER_KEY)) {
    const image = sharp(Buffer.from(drawPortrait(portrait)));
    const photoJpeg = await image.jpeg().toBuffer();
    await replacePhoto(transaction, { userId: getRiderId(key), photoJpeg });
  }
  await createReport(transaction, {
    userId: getRiderId('tokyo-9'),
    report: {
      subjectType: 'photo',
      subjectId: getRiderId('tokyo-3'),
      reason: 'other',
      comment: "I don't think this is their own picture.",
    },
    now,
  });
}
