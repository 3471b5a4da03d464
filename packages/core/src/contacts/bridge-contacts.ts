import { z } from "zod";
import {
  findPhoneIdentifier,
  removeBridgeSuffix,
  type Bridge
} from "../bridges";
import { createLenientArraySchema, sendProvisioningRequest } from "../matrix";
import { selectValues, upsertRows, type Transaction } from "../storage";
import {
  applyPhoneNumbers,
  formatHandle,
  readListedPhoneNumbers
} from "../threads";
import type { ContactDependencies } from "./dependencies";
import { WrongBridgeError } from "./errors";
import { buildSearchText } from "./recipient-search";

const bridgeContactSchema = z.object({
  mxid: z.string(),
  name: z.string().optional(),
  identifiers: z.array(z.string())
});

export type BridgeContact = z.infer<typeof bridgeContactSchema>;

export async function assertBridgeUrl(
  dependencies: ContactDependencies,
  botUserId: string,
  url: string
): Promise<void> {
  const { bridge_bot } = await sendProvisioningRequest(dependencies, url, {
    path: "/whoami",
    schema: z.object({ bridge_bot: z.string() }),
    signal: dependencies.signal
  });
  if (bridge_bot !== botUserId)
    throw new WrongBridgeError(
      `url ${url} serves ${bridge_bot}, not ${botUserId}`
    );
}

/** The contacts of each connected login, or of the default login while none is known. */
export async function fetchBridgeContacts(
  dependencies: ContactDependencies,
  { logins }: Bridge,
  url: string
): Promise<BridgeContact[]> {
  const loginIds = logins
    .filter(login => login.state === "connected")
    .map(login => login.loginId);
  const queries =
    loginIds.length > 0 ? loginIds.map(login_id => ({ login_id })) : [{}];
  const responses = await Promise.all(
    queries.map(query =>
      sendProvisioningRequest(dependencies, url, {
        path: "/contacts",
        query,
        schema: z.object({
          contacts: createLenientArraySchema(bridgeContactSchema)
        }),
        signal: dependencies.signal
      })
    )
  );
  return responses.flatMap(response => response.contacts);
}

/** Adds to the stored contacts and deletes none, because Telegram omits numbers from cached responses. */
export async function saveBridgeContacts(
  transaction: Transaction,
  botUserId: string,
  contacts: readonly BridgeContact[]
): Promise<void> {
  const rows = contacts.flatMap(contact => {
    const phone = findPhoneIdentifier(contact.identifiers);
    if (!phone) return [];
    const name = removeBridgeSuffix(contact.name || formatHandle(phone));
    return {
      botUserId,
      peerUserId: contact.mxid,
      phone,
      name,
      searchText: buildSearchText(name, phone)
    };
  });
  await upsertRows(
    transaction,
    "bridge_contacts",
    ["botUserId", "peerUserId"],
    rows
  );
  const roomIds = await selectValues<string>(
    transaction,
    "SELECT roomId FROM rooms WHERE botUserId = ?",
    [botUserId]
  );
  await applyPhoneNumbers(
    transaction,
    await readListedPhoneNumbers(transaction, roomIds)
  );
}
