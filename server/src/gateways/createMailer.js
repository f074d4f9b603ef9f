import nodemailer from 'nodemailer';

// Under the app's 15 s request timeout, so that sign-in can report a failure to send.
const SMTP_TIMEOUT_MS = 8000;

export function createMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  /** Sends plain text only, so that nothing a rider wrote is read as markup. */
  async function sendMail({ to, subject, text }) {
    await transport.sendMail({ from: mailFrom, to: { name: '', address: to }, subject, text });
  }

  return { sendMail };
}
