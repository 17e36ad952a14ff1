import type { Mail, Mailer } from '../../../functions/src/mail/Mailer';

export class FakeMailer implements Mailer {
  readonly sentMails: Mail[] = [];
  isAvailable = true;

  async sendMail(mail: Mail): Promise<void> {
    if (!this.isAvailable) throw new Error('FakeMailer.isAvailable is false');
    this.sentMails.push(mail);
  }
}
