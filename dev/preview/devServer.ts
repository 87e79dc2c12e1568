export type Mail = {
  id: string;
  time: string;
  subject: string;
  text: string;
  to: { address: string }[];
};

export type MembershipState = {
  plan: "none" | "trial" | "monthly" | "yearly";
  status: "active" | "expired";
};

/** The endpoints that exist only under the server's development settings. */
export class DevServer {
  constructor(readonly baseUrl: string) {}

  async getClockOffset(): Promise<number> {
    const response = await this.sendRequest("clock");
    return (await response.json()).offsetMs;
  }

  async setClockOffset(offsetMs: number): Promise<void> {
    await this.sendRequest("clock", { offsetMs });
  }

  /** Clears the clock offset and the throttles. */
  async reset(): Promise<void> {
    await this.sendRequest("reset", {});
  }

  async setMembership(householdId: string, membership: MembershipState): Promise<void> {
    await this.sendRequest("membership", { householdId, ...membership });
  }

  /** Newest first. */
  async listMail(): Promise<Mail[]> {
    const response = await this.sendRequest("inbox");
    const mail: Mail[] = await response.json();
    return mail.reverse();
  }

  private async sendRequest(path: string, body?: object): Promise<Response> {
    const url = `${this.baseUrl}/api/dev/${path}`;
    const response = await fetch(
      url,
      body && {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify(body),
      },
    );
    if (!response.ok) {
      throw new Error(`${url} responded with ${response.status}: ${await response.text()}`);
    }
    return response;
  }
}
