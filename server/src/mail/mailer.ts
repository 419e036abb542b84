import { Injectable } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { InjectConfig, type ServerConfig } from '../config/server-config.js';

/** Plain text, so that names typed by users need no escaping. */
export interface MailContent {
  subject: string;
  text: string;
}

@Injectable()
export class Mailer {
  private readonly transporter: Transporter;

  constructor(@InjectConfig() config: ServerConfig) {
    this.transporter = createTransport(config.SMTP_URL, { from: config.MAIL_FROM });
  }

  /** Call from a job, so that an SMTP failure is retried and never fails a request. */
  async sendMail(to: string, content: MailContent): Promise<void> {
    await this.transporter.sendMail({ to, ...content });
  }
}
