export interface ScheduledTransaction {
  /** Called when all earlier transactions have finished. */
  start(): void;
  commit(): void;
}

/** Runs the transactions of one SQLite connection one at a time, in order of creation. */
export class TransactionScheduler {
  private readonly waitingTransactions = new Set<ScheduledTransaction>();
  private runningTransaction: ScheduledTransaction | null = null;
  private isAutoCommitScheduled = false;

  addTransaction(transaction: ScheduledTransaction): void {
    this.waitingTransactions.add(transaction);
    if (this.waitingTransactions.size === 1) this.startNextTransaction();
  }

  removeTransaction(transaction: ScheduledTransaction): void {
    if (this.waitingTransactions.delete(transaction)) return;
    this.runningTransaction = null;
    // Deferred, because a transaction can finish as it starts, and a long queue would overflow the stack.
    if (this.waitingTransactions.size > 0)
      queueMicrotask(() => this.startNextTransaction());
  }

  /** Runs `action` after all transactions created so far and before any later one. */
  runBetweenTransactions(action: () => void): Promise<void> {
    return new Promise((resolve, reject) => {
      const barrier: ScheduledTransaction = {
        start: () => {
          try {
            resolve(action());
          } catch (error) {
            reject(error);
          }
          barrier.commit();
        },
        commit: () => this.removeTransaction(barrier)
      };
      this.addTransaction(barrier);
    });
  }

  private startNextTransaction(): void {
    const [transaction] = this.waitingTransactions;
    if (this.runningTransaction || !transaction) return;
    this.waitingTransactions.delete(transaction);
    this.runningTransaction = transaction;
    this.scheduleAutoCommit();
    transaction.start();
  }

  /**
   * IndexedDB commits a transaction that its owner leaves idle. Requests and
   * their handlers run in microtasks, so any transaction that is still open when
   * a timer fires is idle. One timer serves all transactions of a macrotask.
   */
  private scheduleAutoCommit(): void {
    if (this.isAutoCommitScheduled) return;
    this.isAutoCommitScheduled = true;
    setTimeout(() => {
      this.isAutoCommitScheduled = false;
      this.runningTransaction?.commit();
    }, 0);
  }
}
