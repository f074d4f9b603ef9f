import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app.js';
import { DEMO_RIDERS } from './demoData/demoRiders.js';
import { TEST_LOGINS } from './testLogins.js';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

function listTestLogins() {
  return TEST_LOGINS.map(({ key, description }) => ({
    key,
    description,
    displayName: DEMO_RIDERS.find(rider => rider.key === key).settings.displayName,
    credentials: { provider: 'google', idToken: key },
  }));
}

/** The real app, plus what the browser preview needs: CORS, the test logins and the sent mail. */
export function createDevApp(dependencies) {
  return express()
    .use(cors({ origin: LOOPBACK_ORIGIN, maxAge: 3600 }))
    .get('/dev/test-logins', (_request, response) => response.json({ items: listTestLogins() }))
    .get('/dev/mail', (_request, response) =>
      response.json({ items: dependencies.mailer.sentMail }),
    )
    .use(createApp(dependencies));
}
