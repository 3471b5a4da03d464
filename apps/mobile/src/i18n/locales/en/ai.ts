export const ai = {
  title: "AI suggestions",
  on: "On",
  off: "Off",
  chipLabel: "Suggested reply: {{text}}",
  switchTitle: "Suggest replies",
  switchDescription: "From a model that you host",
  address: "Server address",
  addressPlaceholder: "http://192.168.1.20:11434",
  disclosure: "The last 10 messages of a chat are sent to this address.",
  compatibility:
    "Works with Ollama, llama.cpp, vLLM and other OpenAI-compatible servers.",
  apiKey: "API key (optional)",
  model: "Model",
  automaticModel: "Automatic",
  test: "Test connection",
  connected: "Connected",
  save: "Save",
  saved: "Server saved",
  remove: "Remove server",
  saveFailed: "Couldn't save the change. Try again.",
  loadFailed: "Couldn't read these settings",
  removal: {
    title: "Remove this server?",
    message:
      "Suggestions turn off, and the address and key are deleted from this device.",
    confirm: "Remove"
  },
  plainHttp: {
    title: "Connect without encryption?",
    message:
      "Anyone on the network could read your messages and your key. Continue only on a network that you trust.",
    confirm: "Connect anyway"
  },
  errors: {
    invalidAddress: "Enter an address such as ai.example.org",
    invalidKey: "This key has a character that keys can't contain",
    unreachable:
      "Couldn't connect. If the server has no certificate, start its address with http://",
    untrustedCertificate: "This device doesn't trust the server's certificate",
    timeout: "The server took too long to answer",
    keyRejected: "The server needs a valid API key",
    incompatibleServer: "No OpenAI-compatible server found at this address",
    noModels: "The server has no chat model installed",
    serverError:
      "The server reported an error. Check its log, or try another model.",
    unusableAnswer: "This model gave no usable replies. Try another one."
  }
} as const;
