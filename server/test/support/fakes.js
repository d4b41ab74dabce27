/** A clock that runs in real time, plus an offset that a test can advance. */
export function createTestClock() {
  let offsetMs = 0;
  return {
    getCurrentTime: () => new Date(Date.now() + offsetMs),
    advanceTime({ days = 0, hours = 0, minutes = 0 }) {
      offsetMs += ((days * 24 + hours) * 60 + minutes) * 60_000;
    },
    resetTime() {
      offsetMs = 0;
    },
  };
}

export function createMemoryMailer() {
  const mails = [];
  const mailer = {
    isFailing: false,
    async sendMail(mail) {
      if (mailer.isFailing) {
        throw new Error('sendMail failed because isFailing=true');
      }
      mails.unshift(mail);
    },
    /** Newest first. */
    listMails: (to) => mails.filter((mail) => mail.to === to),
  };
  return mailer;
}
