// Importing this module starts a Synapse for the test file, and silences matrix-js-sdk.
import {
  createDeployment,
  createMatrixDirectChat,
  type Deployment
} from "../bridges";
import { enableEncryption } from "../bridges/encryption-device";
import { startSynapse, type Synapse } from "./synapse";

const setTimeoutSpy = jest.spyOn(globalThis, "setTimeout");
let deployment: Deployment<Synapse>;
let userCount = 0;

beforeAll(async () => {
  // matrix-js-sdk logs every request, and each missing key as an error.
  for (const method of ["debug", "log", "info", "warn", "error"] as const)
    jest.spyOn(console, method).mockImplementation();
  deployment = await createDeployment(appservices =>
    startSynapse({ appservices })
  );
});

afterAll(async () => {
  await deployment?.close();
  // matrix-js-sdk never clears the timeouts of its requests, which would keep Jest running.
  for (const { value } of setTimeoutSpy.mock.results) clearTimeout(value);
});

export async function createAccount() {
  const account = { username: `user${++userCount}`, password: "password" };
  return {
    homeserver: deployment.homeserver,
    account,
    user: await deployment.createMatrixUser(account)
  };
}

export async function createEncryptedChat() {
  const owner = await createAccount();
  const contact = await createAccount();
  const chat = await createMatrixDirectChat({
    user: owner.user,
    contact: contact.user
  });
  await enableEncryption(chat.contact);
  return { owner, contact, roomId: chat.roomId };
}
