/** A job's error is logged and stored, and an SMTP error's message may quote the recipient. */
export function sendQueuedMail(mailer, mail) {
  return mailer.sendMail(mail).catch(error => {
    throw new Error(`Mail failed with code ${error.code}, responseCode ${error.responseCode}`);
  });
}
