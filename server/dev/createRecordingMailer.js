/** A mailer that sends nothing: it appends to `sentMail` and calls `onMail`. */
export function createRecordingMailer(onMail = () => {}) {
  const sentMail = [];

  async function sendMail(mail) {
    sentMail.push(mail);
    onMail(mail);
  }

  return { sentMail, sendMail };
}
