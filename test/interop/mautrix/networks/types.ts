import type { JsonObject } from "../../../homeserver/types";

export interface Person {
  name: string;
  /** In E.164 form. The person's remote ID is derived from it. */
  phoneNumber: string;
  /** The network does not reveal `phoneNumber`, as Signal and Telegram allow. */
  isPhoneNumberHidden?: boolean;
}

interface DisplayStep {
  instructions: string;
  display: { type: "qr" | "code"; data: string };
}

interface InputStep {
  instructions?: string;
  field: {
    type: "phone_number" | "2fa_code" | "password";
    id: string;
    name: string;
  };
  /** When set, any other input repeats the step with `retryInstructions`. */
  expectedInput?: string;
  retryInstructions?: string;
}

export type LoginStep = DisplayStep | InputStep;

/** The content of network.json, which bridge/definition.go reads. */
interface NetworkDefinition {
  name: {
    displayname: string;
    network_id: string;
    beeper_bridge_type: string;
    default_command_prefix: string;
  };
  loginFlows: {
    id: string;
    name: string;
    description: string;
    steps: LoginStep[];
  }[];
  /** The content of `com.beeper.room_features`. */
  directChatFeatures: JsonObject;
  groupChatFeatures: JsonObject;
}

/** The identifiers, texts and capabilities of one upstream network connector. */
export interface NetworkEmulation {
  definition: NetworkDefinition;
  loginTimeoutMessage: string;
  describeUser(person: Person): { remoteId: string; displayName: string };
  describeLogin(person: Person): {
    loginId: string;
    loginName: string;
    successMessage: string;
  };
  describeDirectChat(person: Person): { id: string; topic?: string };
  createGroupChatId(): string;
}
