import supertest from 'supertest';
import { testServer } from './testServer.js';

/** `url` is a path, or an address under PUBLIC_URL, whose port differs from the test server's. */
export function getPage(url, headers = {}) {
  const path = url.replace(testServer.dependencies.configuration.publicUrl, '');
  return supertest(testServer.url).get(path).set(headers);
}

export function postForm(path, fields) {
  return supertest(testServer.url).post(path).type('form').send(fields);
}

/** The text of the page's body, without tags and with collapsed white space. */
export function extractPageText(response) {
  const [, body] = response.text.split('<body>');
  return body.replace(/(<[^>]*>|\s)+/g, ' ');
}
