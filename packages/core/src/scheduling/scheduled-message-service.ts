import type { Network } from "../bridges";
import {
  findContentRefusal,
  readRoomFeatures,
  readThreadRoomIds
} from "../messages";
import { createTextContent, SendRefusedError } from "../outbox";
import { createEmitter, type Logger } from "../runtime";
import {
  insertRows,
  selectValues,
  type Reader,
  type Transaction
} from "../storage";
import { replaceDraft } from "../threads";
import {
  queueScheduledRow,
  startDispatcher,
  type DispatcherDependencies
} from "./dispatcher";
import {
  readScheduledMessages,
  readScheduledRow,
  readUnsentTimes,
  takeOutcomes
} from "./message-rows";
import { assertMinimumLeadTime, selectWakeTs } from "./time-rules";
import type { ScheduledMessageFields, ScheduledMessageService } from "./types";

const ID_BYTES = 16;

interface ScheduledMessageDependencies extends DispatcherDependencies {
  logger: Logger;
  createRandomHex: (byteCount: number) => string;
}

/** Returns the columns to store. The bridge's state matters only when the message is due. */
async function validateFields(
  reader: Reader,
  { roomId, body, sendAt }: ScheduledMessageFields
) {
  const [network] = await selectValues<Network>(
    reader,
    "SELECT network FROM rooms WHERE roomId = ? AND membership = 'join'",
    [roomId]
  );
  if (!network) throw new SendRefusedError("roomUnavailable", roomId);
  const refusal = findContentRefusal(await readRoomFeatures(reader, roomId), {
    type: "m.room.message",
    content: await createTextContent(reader, roomId, body)
  });
  if (refusal)
    throw new SendRefusedError(refusal.reason, roomId, refusal.limit);
  return { roomId, network, body: body.trim(), sendAt };
}

export function createScheduledMessageService(
  dependencies: ScheduledMessageDependencies
): ScheduledMessageService {
  const { store, outbox, clock, logger, createRandomHex } = dependencies;
  const { sendDueMessages, restartTimer } = startDispatcher(dependencies);
  const scheduledRoomIds = createEmitter<string>();

  store
    .write(transaction =>
      transaction.execute(
        "DELETE FROM scheduled_messages WHERE state = 'cancelled'"
      )
    )
    .catch(error => logger.warn("scheduling.cleanupFailed", error));

  async function changeSchedule(
    change: (transaction: Transaction) => Promise<void>
  ) {
    await store.write(async transaction => {
      await change(transaction);
      transaction.markChanged("inbox");
    });
    restartTimer();
  }

  return {
    scheduledRoomIds,
    sendDueMessages,

    listMessages: () => store.read(readScheduledMessages),

    async scheduleMessage({ replyToEventId = null, ...fields }) {
      assertMinimumLeadTime(fields.sendAt, clock.getTime());
      const id = createRandomHex(ID_BYTES);
      await changeSchedule(async transaction => {
        const columns = await validateFields(transaction, fields);
        await insertRows(transaction, "scheduled_messages", [
          { ...columns, id, replyToEventId }
        ]);
        await replaceDraft(transaction, fields.roomId, "");
      });
      scheduledRoomIds.emit(fields.roomId);
      return id;
    },

    editMessage: (id, fields) =>
      changeSchedule(async transaction => {
        const row = await readScheduledRow(transaction, id);
        const { roomId, network, body, sendAt } = await validateFields(
          transaction,
          fields
        );
        await assertSameThread(transaction, row.roomId, roomId);
        if (row.state === "failed" || sendAt !== row.sendAt)
          assertMinimumLeadTime(sendAt, clock.getTime());
        await transaction.execute(
          `UPDATE scheduled_messages SET roomId = ?, network = ?, body = ?, sendAt = ?,
             state = 'pending', refusal = NULL, isOutcomeReported = 0
           WHERE id = ?`,
          [roomId, network, body, sendAt, id]
        );
      }),

    sendMessageNow: (id, fields) =>
      changeSchedule(async transaction => {
        const row = await readScheduledRow(transaction, id);
        if (fields)
          await assertSameThread(transaction, row.roomId, fields.roomId);
        await queueScheduledRow(transaction, outbox, { ...row, ...fields });
        await transaction.execute(
          "DELETE FROM scheduled_messages WHERE id = ?",
          [id]
        );
      }),

    cancelMessage: id =>
      changeSchedule(async transaction => {
        const row = await readScheduledRow(transaction, id);
        await transaction.execute(
          "UPDATE scheduled_messages SET state = 'cancelled' WHERE id = ?",
          [row.id]
        );
      }),

    restoreMessage: id =>
      changeSchedule(transaction =>
        transaction.execute(
          `UPDATE scheduled_messages SET state = iif(refusal IS NULL, 'pending', 'failed')
           WHERE id = ? AND state = 'cancelled'`,
          [id]
        )
      ),

    getNextWakeTs: async () =>
      selectWakeTs(await store.read(readUnsentTimes), clock.getTime()),

    takeOutcomes: () =>
      store.write(transaction => takeOutcomes(transaction, clock.getTime())),

    listLateMessages: () =>
      store.read(reader =>
        reader.selectRows(
          "SELECT txnId, sendAt FROM scheduled_messages WHERE state = 'sent' AND isOutcomeReported"
        )
      )
  };
}

/** An unmerge while the editor is open can give one of its rooms to another person. */
async function assertSameThread(
  reader: Reader,
  storedRoomId: string,
  roomId: string
) {
  if (!(await readThreadRoomIds(reader, storedRoomId)).includes(roomId))
    throw new SendRefusedError("roomUnavailable", roomId);
}
