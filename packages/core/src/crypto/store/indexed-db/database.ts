import type { Connection } from "../sqlite/connection";
import { RecordTable } from "../sqlite/record-table";
import { saveSchema, type DatabaseSchema } from "../sqlite/schema";
import type { ObjectStore } from "./object-store";
import { convertToDomException } from "./request";
import type { TransactionScheduler } from "./scheduler";
import { Transaction, type TransactionMode } from "./transaction";

/** `IDBDatabase`. */
export class Database {
  private upgradeTransaction: Transaction | null = null;
  private isClosed = false;

  constructor(
    readonly connection: Connection,
    readonly scheduler: TransactionScheduler,
    private readonly schema: DatabaseSchema
  ) {}

  get name(): string {
    return this.schema.name;
  }

  get version(): number {
    return this.schema.version;
  }

  get objectStoreNames() {
    const names = this.schema.objectStores.map(store => store.name).sort();
    return {
      length: names.length,
      item: (index: number) => names[index] ?? null
    };
  }

  /** A transaction locks the whole file, so its scope is irrelevant. */
  transaction(
    _scope: string | string[],
    mode: TransactionMode = "readonly"
  ): Transaction {
    if (this.isClosed) {
      throw new DOMException(
        `database "${this.name}" is closed`,
        "InvalidStateError"
      );
    }
    return new Transaction(this, mode);
  }

  createObjectStore(name: string): ObjectStore {
    this.changeSchema(schema => {
      schema.objectStores.push({ name, indexes: [] });
      this.getTable(name).createTable();
    });
    return this.getUpgradeTransaction().objectStore(name);
  }

  deleteObjectStore(name: string): void {
    this.changeSchema(schema => {
      this.getTable(name).dropTable();
      schema.objectStores = schema.objectStores.filter(
        store => store.name !== name
      );
    });
  }

  close(): void {
    this.isClosed = true;
  }

  getTable(name: string): RecordTable {
    const schema = this.schema.objectStores.find(store => store.name === name);
    if (!schema) {
      throw new DOMException(
        `object store "${name}" does not exist`,
        "NotFoundError"
      );
    }
    return new RecordTable(this.connection, this.name, schema);
  }

  beginUpgrade(): Transaction {
    this.upgradeTransaction = new Transaction(this, "versionchange");
    return this.upgradeTransaction;
  }

  /** Applies `change` within the upgrade transaction and saves the resulting schema. */
  changeSchema(change: (schema: DatabaseSchema) => void): void {
    try {
      this.getUpgradeTransaction().ensureSavepoint();
      change(this.schema);
      saveSchema(this.connection, this.schema);
    } catch (error) {
      throw convertToDomException(error);
    }
  }

  private getUpgradeTransaction(): Transaction {
    if (!this.upgradeTransaction || this.upgradeTransaction.isFinished) {
      throw new DOMException(
        "a schema change requires a running upgrade transaction",
        "InvalidStateError"
      );
    }
    return this.upgradeTransaction;
  }
}
