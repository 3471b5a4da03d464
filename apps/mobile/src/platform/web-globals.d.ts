// Globals that the core uses. The app has them at run time, but React Native's types omit them.

declare class DOMException extends Error {
  constructor(message?: string, name?: string);
}

declare function queueMicrotask(callback: () => void): void;

declare class TextEncoder {
  encode(text: string): Uint8Array<ArrayBuffer>;
}

declare class TextDecoder {
  constructor(label?: "utf-8", options?: { fatal: boolean });
  decode(bytes: ArrayBuffer | Uint8Array): string;
}
