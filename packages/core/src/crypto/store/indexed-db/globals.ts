import { KeyRange } from "../sqlite/key-range";
import { Cursor } from "./cursor";
import { Database } from "./database";
import { OpenRequest, type Factory } from "./factory";
import { Request } from "./request";

// The SDK finds its storage only through the global `indexedDB`, so this registry is global too.
const factoriesByStoreName = new Map<string, Factory>();
let registrationCount = 0;

/** The SDK names its databases `<store name>::<database name>`. */
function openDatabase(qualifiedName: string, version?: number): OpenRequest {
  const [storeName = "", databaseName] = qualifiedName.split("::");
  const factory = factoriesByStoreName.get(storeName);
  if (!factory || !databaseName) {
    throw new DOMException(
      `database "${qualifiedName}" belongs to no open crypto store`,
      "NotFoundError"
    );
  }
  return factory.open(databaseName, version);
}

/** Makes `factory` reachable by the SDK, and returns the store name to pass to `StoreHandle.open`. */
export function registerFactory(factory: Factory): string {
  // The SDK checks the objects that it receives against these classes with instanceof.
  Object.assign(globalThis, {
    indexedDB: { open: openDatabase },
    IDBCursor: Cursor,
    IDBCursorWithValue: Cursor,
    IDBDatabase: Database,
    IDBKeyRange: KeyRange,
    IDBOpenDBRequest: OpenRequest,
    IDBRequest: Request
  });
  registrationCount += 1;
  const storeName = `store-${registrationCount}`;
  factoriesByStoreName.set(storeName, factory);
  return storeName;
}

export function unregisterFactory(storeName: string): void {
  factoriesByStoreName.delete(storeName);
}
