import { Injectable } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { InjectConfig, type ServerConfig } from '../config/server-config.js';

/** Nodemailer's defaults let a stalled server occupy a job worker for ten minutes. */
const SMTP_TIMEOUT_MS = 30_000;

/** Plain text, so that names typed by users need no escaping. */
export interface MailContent {
  subject: string;
  text: string;
}

@Injectable()
export class Mailer {
  private readonly transporter: Transporter;

  constructor(@InjectConfig() config: ServerConfig) {
    this.transporter = createTransport(
      {
        url: config.SMTP_URL,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: config.MAIL_FROM },
    );
  }

  /** Call from a job, so that an SMTP failure is retried and never fails a request. */
  async sendMail(to: string, content: MailContent): Promise<void> {
    await this.transporter.sendMail({ to, ...content });
  }
}
