import type {
  Message,
  TimelineCursor,
  TimelinePage
} from "@sheaf/core/messages";
import {
  createSessionManager,
  type Session,
  type SessionState
} from "@sheaf/core/session";
import type { SyncStatus } from "@sheaf/core/sync";
import type {
  InboxCursor,
  InboxFilter,
  InboxPage,
  InboxThread,
  Thread
} from "@sheaf/core/threads";
import { createTestPlatform } from "../fakes/test-platform";
import { registerCleanup } from "./cleanup";
import { waitUntil } from "./wait-until";

export interface SignInTarget {
  homeserver: { baseUrl: string };
  account: { username: string; password: string };
}

/** The core on one simulated phone. It is closed and deleted after the test. */
export class TestDevice {
  readonly platform = createTestPlatform();
  manager = createSessionManager(this.platform);

  constructor() {
    registerCleanup(async () => {
      await this.manager.closeSession();
      this.platform.deleteDataDirectory();
    });
  }

  get session(): Session {
    const state = this.manager.state.getValue();
    if (state.status !== "signedIn")
      throw new Error(`The session status is ${state.status}, not signedIn`);
    return state.session;
  }

  /** Resolves after the first sync. */
  async signIn({ homeserver, account }: SignInTarget): Promise<void> {
    const discoveredServer = await this.manager.discoverHomeserver(
      homeserver.baseUrl
    );
    await this.manager.signInWithPassword(
      discoveredServer,
      account.username,
      account.password
    );
    await this.waitForSyncPhase("live");
  }

  async restartApp(): Promise<void> {
    await this.manager.closeSession();
    this.manager = createSessionManager(this.platform);
    await this.manager.restoreSession();
  }

  setConnected(isConnected: boolean): void {
    this.platform.connectivity.setValue(isConnected);
  }

  syncNow(): Promise<void> {
    return this.session.sync.syncNow();
  }

  /** Reads every page. */
  async getInbox(filter?: InboxFilter): Promise<InboxThread[]> {
    const threads: InboxThread[] = [];
    let cursor: InboxCursor | null = null;
    do {
      const page: InboxPage = await this.session.threads.getInboxPage(
        cursor,
        filter
      );
      threads.push(...page.threads);
      cursor = page.nextCursor;
    } while (cursor);
    return threads;
  }

  async getThread(roomId: string): Promise<Thread> {
    const thread = await this.session.threads.getThread(roomId);
    if (!thread) throw new Error(`No thread holds roomId ${roomId}`);
    return thread;
  }

  /** All stored messages of the thread that holds `roomId`, oldest first. */
  async getMessages(roomId: string): Promise<Message[]> {
    const messages: Message[] = [];
    let cursor: TimelineCursor | null = null;
    do {
      const page: TimelinePage = await this.session.timeline.getTimelinePage(
        roomId,
        cursor
      );
      messages.push(...page.messages);
      cursor = page.nextCursor;
    } while (cursor);
    return messages.reverse();
  }

  /** The bodies of the thread's text messages, oldest first. */
  async getTexts(roomId: string): Promise<string[]> {
    const messages = await this.getMessages(roomId);
    return messages
      .filter(message => message.kind === "text")
      .map(message => message.body);
  }

  /** Sends to the room that the reply chip would show. */
  async sendReply(threadId: string, text: string): Promise<void> {
    const { replyRoute } = await this.getThread(threadId);
    await this.session.outbox.sendText(replyRoute.roomId, text);
  }

  waitForSyncPhase(phase: SyncStatus["phase"]): Promise<void> {
    return waitUntil(() =>
      expect(this.session.sync.status.getValue().phase).toBe(phase)
    );
  }

  waitForSessionStatus(status: SessionState["status"]): Promise<void> {
    return waitUntil(() =>
      expect(this.manager.state.getValue().status).toBe(status)
    );
  }

  waitForLogEvent(event: string): Promise<void> {
    return waitUntil(() =>
      expect(this.platform.logEntries.map(entry => entry.event)).toContain(
        event
      )
    );
  }

  /** Like `waitUntil`, but advances the clock past each retry delay. */
  waitThroughBackoff<Result>(
    check: () => Result | Promise<Result>
  ): Promise<Result> {
    return waitUntil(() => {
      this.platform.clock.advanceTime(1000);
      return check();
    });
  }
}

export async function signInDevice(target: SignInTarget): Promise<TestDevice> {
  const device = new TestDevice();
  await device.signIn(target);
  return device;
}
