import { expect } from "@playwright/test";

import type { DevServer, Mail } from "../../../dev/preview/devServer";

const SIGN_IN_CODE_PATTERN = /\b\d{6}\b/;

/** Returns each message once, and none that arrived before the test. */
export class Inbox {
  private constructor(
    private readonly server: DevServer,
    private readonly readIds: Set<string>,
  ) {}

  static async open(server: DevServer): Promise<Inbox> {
    const existingMail = await server.listMail();
    return new Inbox(server, new Set(existingMail.map(({ id }) => id)));
  }

  /** Waits for the oldest unread message to `address` whose subject matches `subject`. */
  async readMail(address: string, subject = /./): Promise<Mail> {
    const findMail = async () =>
      (await this.server.listMail()).findLast(
        (mail) =>
          !this.readIds.has(mail.id) &&
          subject.test(mail.subject) &&
          mail.to.some((recipient) => recipient.address === address),
      );
    await expect.poll(findMail, { message: `mail to ${address}`, intervals: [200] }).toBeDefined();
    const mail = (await findMail())!;
    this.readIds.add(mail.id);
    return mail;
  }

  async readSignInCode(address: string): Promise<string> {
    const { text } = await this.readMail(address, /code/i);
    expect(text).toMatch(SIGN_IN_CODE_PATTERN);
    return text.match(SIGN_IN_CODE_PATTERN)![0];
  }
}
