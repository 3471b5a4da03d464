import type { RecordQuery } from "../sqlite/record-query";
import type { RecordTable, StoredRecord } from "../sqlite/record-table";
import { Request } from "./request";
import type { Transaction } from "./transaction";

/** `IDBCursorWithValue`, ascending. Each step queries again, so it sees writes made while iterating. */
export class Cursor {
  readonly request: Request<Cursor | null>;
  private record: StoredRecord | undefined = undefined;

  constructor(
    private readonly transaction: Transaction,
    private readonly table: RecordTable,
    private readonly query: RecordQuery
  ) {
    this.request = new Request(transaction);
  }

  get key(): unknown {
    return this.record?.key;
  }

  get value(): unknown {
    return this.record?.value;
  }

  continue(): void {
    this.transaction.submitRead(() => {
      [this.record] = this.table.selectRecords({
        ...this.query,
        after: this.record,
        limit: 1
      });
      return this.record ? this : null;
    }, this.request);
  }

  update(value: unknown): Request {
    return this.getObjectStore().put(value, this.record?.primaryKey);
  }

  delete(): Request {
    return this.getObjectStore().delete(this.record?.primaryKey);
  }

  private getObjectStore() {
    return this.transaction.objectStore(this.table.schema.name);
  }
}
