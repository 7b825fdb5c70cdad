export interface SmsSender {
  /** `to` is an E.164 number. */
  send(sms: { to: string; text: string }): Promise<void>;
}
