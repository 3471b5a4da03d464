import type { RecordTable } from "../sqlite/record-table";
import type { IndexSchema } from "../sqlite/schema";
import { Cursor } from "./cursor";
import type { Request } from "./request";
import type { Transaction } from "./transaction";

/** `IDBIndex`, and the read methods of `IDBObjectStore`. `keys` is one key or a key range. */
export class RecordReader {
  constructor(
    readonly transaction: Transaction,
    protected readonly table: RecordTable,
    private readonly indexSchema?: IndexSchema
  ) {}

  get name(): string {
    return (this.indexSchema ?? this.table.schema).name;
  }

  get(keys: unknown): Request {
    return this.transaction.submitRead(
      () => this.table.selectValues(this.createQuery(keys, 1))[0]
    );
  }

  getAll(keys?: unknown, limit?: number): Request<unknown[]> {
    return this.transaction.submitRead(() =>
      this.table.selectValues(this.createQuery(keys, limit))
    );
  }

  getAllKeys(keys?: unknown): Request<unknown[]> {
    return this.transaction.submitRead(() =>
      this.table.selectPrimaryKeys(this.createQuery(keys))
    );
  }

  count(keys?: unknown): Request<number> {
    return this.transaction.submitRead(() =>
      this.table.countRecords(this.createQuery(keys))
    );
  }

  openCursor(keys?: unknown): Request<Cursor | null> {
    const cursor = new Cursor(
      this.transaction,
      this.table,
      this.createQuery(keys)
    );
    cursor.continue();
    return cursor.request;
  }

  private createQuery(keys: unknown, limit?: number) {
    return { index: this.indexSchema, keys, limit };
  }
}

/** `IDBObjectStore` with out-of-line keys. */
export class ObjectStore extends RecordReader {
  add(value: unknown, key: unknown): Request {
    return this.transaction.submitWrite(() => {
      this.table.insertRecord(key, value);
      return key;
    });
  }

  put(value: unknown, key: unknown): Request {
    return this.transaction.submitWrite(() => {
      this.table.upsertRecord(key, value);
      return key;
    });
  }

  delete(keys: unknown): Request {
    if (keys === undefined || keys === null) {
      throw new DOMException("keys must be a key or a key range", "DataError");
    }
    return this.transaction.submitWrite(() =>
      this.table.deleteRecords({ keys })
    );
  }

  clear(): Request {
    return this.transaction.submitWrite(() => this.table.deleteRecords({}));
  }

  index(name: string): RecordReader {
    const schema = this.table.schema.indexes.find(index => index.name === name);
    if (!schema) {
      throw new DOMException(`index "${name}" does not exist`, "NotFoundError");
    }
    return new RecordReader(this.transaction, this.table, schema);
  }

  createIndex(
    name: string,
    keyPath: IndexSchema["keyPath"],
    { unique = false } = {}
  ): RecordReader {
    this.transaction.db.changeSchema(() =>
      this.table.createIndex({ name, keyPath, isUnique: unique })
    );
    return this.index(name);
  }
}
