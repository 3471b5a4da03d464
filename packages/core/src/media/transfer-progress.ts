import { createObservable, type Observable } from "../runtime";
import { getSourceId } from "./media-sources";
import type { MediaSource } from "./types";

export interface TransferProgress {
  fractions: Observable<ReadonlyMap<string, number>>;
  reportBytes(
    source: MediaSource,
    transferredBytes: number,
    totalBytes: number
  ): void;
  endTransfer(source: MediaSource): void;
}

export function createTransferProgress(): TransferProgress {
  const fractions = createObservable<ReadonlyMap<string, number>>(new Map());
  return {
    fractions,
    reportBytes(source, transferredBytes, totalBytes) {
      if (totalBytes <= 0) return;
      const fraction = Math.min(transferredBytes / totalBytes, 1);
      fractions.setValue(
        new Map(fractions.getValue()).set(getSourceId(source), fraction)
      );
    },
    endTransfer(source) {
      const remainingFractions = new Map(fractions.getValue());
      if (remainingFractions.delete(getSourceId(source)))
        fractions.setValue(remainingFractions);
    }
  };
}
