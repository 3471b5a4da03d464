import type { VerificationEmoji } from "@sheaf/core/crypto";
import { createSessionManager, type Session } from "@sheaf/core/session";
import type { Deployment } from "../../test/bridges";
import { createTestPlatform } from "../../test/fakes/test-platform";

export const SECOND_DEVICE_NAME = "Ana's laptop";

export type EmojiListener = (emoji: VerificationEmoji[]) => void;

export interface SecondDevice {
  session: Session;
  recoveryKey: string;
  /** Runs `seedRooms` with the device offline, which saves a sync per message, and then backs up the new keys. */
  backUpKeysAfter<Result>(seedRooms: () => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** Accepts every verification request, and confirms the emoji after reporting them. */
export function answerVerifications(
  { security: { verification } }: Session,
  onEmoji: EmojiListener
): void {
  let previousPhase = "idle";
  verification.state.subscribe(state => {
    if (state.phase === previousPhase) return;
    previousPhase = state.phase;
    if (state.phase === "incoming") void verification.acceptRequest();
    if (state.phase === "comparing") {
      onEmoji(state.emoji);
      void verification.confirmMatch();
    }
  });
}

/** The core running in Node as the account's first, verified device. */
export async function startSecondDevice({
  homeserver,
  account
}: Deployment): Promise<SecondDevice> {
  const platform = createTestPlatform();
  const manager = createSessionManager(platform);
  await manager.signInWithPassword(
    {
      name: homeserver.serverName,
      baseUrl: homeserver.internalUrl,
      supportsPassword: true,
      supportsSso: false
    },
    account.username,
    account.password
  );
  const state = manager.state.getValue();
  if (state.status !== "signedIn")
    throw new Error(`The second device's session status is ${state.status}`);

  const { session } = state;
  const { devices, recovery, backup } = session.security;
  await devices.renameDevice(session.account.deviceId, SECOND_DEVICE_NAME);
  return {
    session,
    recoveryKey: await recovery.createRecoveryKey(),
    async backUpKeysAfter(seedRooms) {
      platform.connectivity.setValue(false);
      const result = await seedRooms();
      platform.connectivity.setValue(true);
      await session.sync.syncNow();
      await backup.flushPendingKeys();
      return result;
    },
    async close() {
      await manager.closeSession();
      platform.deleteDataDirectory();
    }
  };
}
