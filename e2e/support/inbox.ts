import { expect, type APIRequestContext } from '@playwright/test';

interface Message {
  channel: 'email' | 'sms' | 'push';
  recipient: string;
  subject: string;
  text: string;
  html: string | null;
}

/** The test server's stand-in for mail, SMS and push. */
export class Inbox {
  constructor(private readonly request: APIRequestContext) {}

  /** Returns the messages to `recipient`, newest first. */
  async listMessages(recipient: string): Promise<Message[]> {
    return (await this.request.get('/dev/inbox/messages', { params: { recipient } })).json();
  }

  /** Waits until `matchCount` messages match `pattern`; returns the newest one's first group. */
  async waitForMatch(recipient: string, pattern: RegExp, matchCount = 1): Promise<string> {
    const listMatches = async () =>
      (await this.listMessages(recipient)).flatMap(({ text }) => text.match(pattern)?.[1] ?? []);
    await expect.poll(async () => (await listMatches()).length).toBeGreaterThanOrEqual(matchCount);
    const [newestMatch = ''] = await listMatches();
    return newestMatch;
  }

  waitForInviteCode(recipient: string, matchCount = 1): Promise<string> {
    return this.waitForMatch(recipient, /\/invite\?lang=\w+#(\w{8})/, matchCount);
  }
}
