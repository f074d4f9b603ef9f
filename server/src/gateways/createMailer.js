import nodemailer from 'nodemailer';
import { encodeWord } from 'nodemailer/lib/mime-funcs';

// Under the app's 15 s request timeout, so that sign-in can report a failure to send.
const SMTP_TIMEOUT_MS = 8000;
// Leaves room for the header's name within RFC 2047's 76 characters a line.
const MAX_ENCODED_WORD_LENGTH = 52;

/** Nodemailer passes on text that has the form of an encoded word, which a mail client decodes. */
function encodeSubject(subject) {
  return subject.includes('=?') ? encodeWord(subject, 'B', MAX_ENCODED_WORD_LENGTH) : subject;
}

export function createMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  /** Sends plain text only, so that user input is never interpreted as markup. */
  async function sendMail({ to, subject, text, headers }) {
    await transport.sendMail({
      from: mailFrom,
      to: { name: '', address: to },
      subject: encodeSubject(subject),
      text,
      headers,
    });
  }

  return { sendMail };
}
