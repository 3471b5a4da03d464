import { readBridges, type Bridge } from "../bridges";
import { isRequestError } from "../matrix";
import { upsertRows, type Reader } from "../storage";
import {
  assertBridgeUrl,
  fetchBridgeContacts,
  saveBridgeContacts,
  type BridgeContact
} from "./bridge-contacts";
import type { ContactDependencies } from "./dependencies";
import type { ContactListService, ContactListStatus } from "./types";

const MAX_AGE_MS = 24 * 60 * 60 * 1000;
const RETRY_DELAY_MS = 60 * 60 * 1000;

type ContactListRow = {
  botUserId: string;
  customUrl: string | null;
  fetchedTs: number;
  hasFailed: number;
};

type ContactList = Bridge & ContactListStatus & { dueTs: number };

async function readContactLists(reader: Reader): Promise<ContactList[]> {
  const rows = await reader.selectRows<
    ContactListRow & { contactCount: number }
  >(
    `SELECT *, (SELECT count(*) FROM bridge_contacts WHERE botUserId = contact_lists.botUserId) AS contactCount
     FROM contact_lists`
  );
  const bridges = await readBridges(reader);
  return bridges
    .filter(bridge => bridge.isInUse)
    .map(bridge => {
      const row = rows.find(({ botUserId }) => botUserId === bridge.botUserId);
      return {
        ...bridge,
        url: row?.customUrl ?? bridge.provisioningUrl,
        isCustomUrl: Boolean(row?.customUrl),
        hasFailed: Boolean(row?.hasFailed),
        contactCount: row?.contactCount ?? 0,
        dueTs:
          (row?.fetchedTs ?? 0) + (row?.hasFailed ? RETRY_DELAY_MS : MAX_AGE_MS)
      };
    });
}

/** Reads the contact list of each bridge whose provisioning URL is known, at most once a day. */
export function createContactListService(
  dependencies: ContactDependencies
): ContactListService {
  const { store, clock, logger, signal, createJob } = dependencies;

  function saveList(
    botUserId: string,
    contacts: readonly BridgeContact[],
    columns: Partial<ContactListRow> = {}
  ) {
    return store.write(async transaction => {
      const row = {
        botUserId,
        fetchedTs: clock.getTime(),
        hasFailed: 0,
        ...columns
      };
      await upsertRows(transaction, "contact_lists", ["botUserId"], [row]);
      await saveBridgeContacts(transaction, botUserId, contacts);
      transaction.markChanged("contacts");
    });
  }

  async function refreshList(list: ContactList) {
    if (!list.url || list.state !== "connected" || list.dueTs > clock.getTime())
      return;
    try {
      await saveList(
        list.botUserId,
        await fetchBridgeContacts(dependencies, list, list.url)
      );
    } catch (error) {
      if (!isRequestError(error) || signal.aborted) throw error;
      logger.warn("contacts.listFailed", error);
      await saveList(list.botUserId, [], { hasFailed: 1 });
    }
  }

  const job = createJob("contacts.lists", async () => {
    await Promise.all((await store.read(readContactLists)).map(refreshList));
  });
  store.changes.subscribe(changeSet => {
    if (changeSet.has("bridges")) job.requestRun();
  });

  return {
    getContactLists: () => store.read(readContactLists),

    async setContactListUrl(botUserId, url) {
      if (url === null)
        return saveList(botUserId, [], { customUrl: null, fetchedTs: 0 });
      const bridge = (await store.read(readBridges)).find(
        candidate => candidate.botUserId === botUserId
      );
      if (!bridge)
        throw new Error(`botUserId ${botUserId} is not a trusted bridge`);
      await assertBridgeUrl(dependencies, botUserId, url);
      await saveList(
        botUserId,
        await fetchBridgeContacts(dependencies, bridge, url),
        { customUrl: url }
      );
    }
  };
}
