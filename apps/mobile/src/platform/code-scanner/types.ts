export interface CodeScannerProps {
  /** Can be called repeatedly while a code stays in view. */
  onCodeScanned: (text: string) => void;
  onError: (error: Error) => void;
}
