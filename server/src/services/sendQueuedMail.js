/** `mailer.sendMail` for a job, whose error is logged and stored. An SMTP error may quote the recipient. */
export async function sendQueuedMail(mailer, mail) {
  await mailer.sendMail(mail).catch(error => {
    throw new Error(`Mail failed with code ${error.code}, responseCode ${error.responseCode}`);
  });
}
