import {
  fetchProfile,
  readString,
  type MatrixClient,
  type OnlineJobFactory
} from "../matrix";
import type { MediaService } from "../media";
import { createObservable, type Logger, type Observable } from "../runtime";
import type { Store } from "../storage";
import type { Profile } from "./types";

interface OwnProfileDependencies {
  store: Store;
  client: MatrixClient;
  media: Pick<MediaService, "loadAvatar">;
  userId: string;
  logger: Logger;
  createJob: OnlineJobFactory;
}

/** Starts from `storedProfile`, and stores the current one with its avatar whenever the app comes online. */
export function trackOwnProfile(
  storedProfile: Profile,
  { store, client, media, userId, logger, createJob }: OwnProfileDependencies
): Observable<Profile> {
  const profile = createObservable(storedProfile);

  createJob("ownProfile", async () => {
    const content = (await fetchProfile(client, userId)) ?? {};
    const displayName = readString(content, "displayname");
    const avatarUrl = readString(content, "avatar_url");
    await store.write(transaction =>
      transaction.execute(
        "UPDATE account SET ownDisplayName = ?, ownAvatarUrl = ?",
        [displayName, avatarUrl]
      )
    );
    profile.setValue({ displayName, avatarUrl });

    if (avatarUrl === null) return;
    await media
      .loadAvatar(avatarUrl)
      .catch((error: unknown) => logger.warn("ownProfile.avatarFailed", error));
  });
  return profile;
}
