// Globals that the crypto store uses. The app has them at run time, but React Native's types omit them.

declare class DOMException extends Error {
  constructor(message?: string, name?: string);
}

declare function queueMicrotask(callback: () => void): void;
