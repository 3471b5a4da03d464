/** The inputs that the fake bridges accept. */
export const LOGIN_INPUTS = {
  code: "12345",
  password: "correct horse",
  cookies: '{"SID":"a1","HSID":"b2"}'
};

export interface DisplayScript {
  display: "qr" | "code" | "emoji";
  instruction: string;
  value: string;
}

export interface InputScript {
  instruction?: string;
  prompt: string;
  /** The bot's replies to an input that it refuses. */
  getRefusal?(input: string): string[] | false;
}

export interface FlowScript {
  description: string;
  steps: (DisplayScript | InputScript)[];
}

function createQrStep(instruction: string, value: string): DisplayScript {
  return { display: "qr", instruction, value };
}

function createSecretStep(
  name: string,
  expected: string,
  refusal: string
): InputScript {
  const prompt = `Please enter your ${name}`;
  return {
    prompt,
    getRefusal: input => input !== expected && [refusal, prompt]
  };
}

const phoneNumberStep: InputScript = {
  prompt: "Please enter your Phone number",
  getRefusal: input =>
    !input.startsWith("+") && ["Invalid value: phone number must start with +"]
};

const passwordStep = createSecretStep(
  "Password",
  LOGIN_INPUTS.password,
  "Incorrect password, please try again."
);

const serverUrlStep = { prompt: "Please enter your Server URL" };

const flowsByBridgeId: Record<string, Record<string, FlowScript>> = {
  whatsapp: {
    qr: {
      description: "Scan a QR code to pair the bridge to your WhatsApp account",
      steps: [
        createQrStep(
          "Scan the QR code with the WhatsApp mobile app to log in",
          "2@cmVmZXJlbmNlLW9mLXRoZS1wYWlyaW5n,bm9pc2UtcHVibGljLWtleQ==,aWRlbnRpdHkta2V5,YWR2LXNlY3JldA=="
        )
      ]
    },
    phone: {
      description: "Input your phone number to get a pairing code",
      steps: [
        phoneNumberStep,
        {
          display: "code",
          instruction:
            "Input the pairing code in the WhatsApp mobile app to log in",
          value: "K7QM-4XPD"
        }
      ]
    }
  },
  signal: {
    qr: {
      description: "Scan a QR code to pair the bridge to your Signal app",
      steps: [
        createQrStep(
          "Scan the QR code on your Signal app to log in",
          "sgnl://linkdevice?uuid=dXVpZA&pub_key=a2V5"
        )
      ]
    }
  },
  telegram: {
    phone: {
      description: "Login using your Telegram phone number",
      steps: [
        phoneNumberStep,
        createSecretStep("Code", LOGIN_INPUTS.code, "Incorrect code"),
        {
          ...passwordStep,
          instruction: "You have two-factor authentication enabled."
        }
      ]
    },
    qr: {
      description: "Login by scanning a QR code from your phone",
      steps: [
        createQrStep(
          "Scan the QR code on your phone to log in",
          "tg://login?token=dG9rZW4"
        )
      ]
    }
  },
  gmessages: {
    google: {
      description: "Log in with your Google account",
      steps: [
        {
          instruction:
            "Enter a JSON object with your cookies, or a cURL command copied from browser devtools.",
          prompt: "Login URL: https://accounts.example.com/messages",
          getRefusal: input =>
            !input.includes("HSID") && ["Missing some keys: [HSID]"]
        },
        {
          display: "emoji",
          instruction: "Tap the emoji on the Google Messages app on your phone",
          value: "🦊"
        }
      ]
    }
  },
  mattermost: {
    token: {
      description: "Log in with a personal access token",
      steps: [serverUrlStep, { prompt: "Please enter your Access Token" }]
    },
    password: {
      description: "Log in with your username and password",
      steps: [
        serverUrlStep,
        { prompt: "Please enter your Username" },
        passwordStep
      ]
    }
  }
};

/** A bridge without a script of its own has one QR flow. */
export function getLoginFlows(bridgeId: string): Record<string, FlowScript> {
  return (
    flowsByBridgeId[bridgeId] ?? {
      qr: {
        description: "Scan a QR code",
        steps: [
          createQrStep(
            "Scan the QR code with the mobile app to log in",
            `${bridgeId}://pair?token=dG9rZW4`
          )
        ]
      }
    }
  );
}
