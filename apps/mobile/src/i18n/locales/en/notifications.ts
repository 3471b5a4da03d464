export const notifications = {
  title: "Notifications",
  newMessage: "New message",
  ownName: "You",
  bannerLabel: "New message from {{title}} on {{network}}: {{text}}",
  channels: {
    messages: "Messages",
    reminders: "Reminders",
    alerts: "Problems"
  },
  actions: { reply: "Reply on {{network}}", markRead: "Mark read" },
  alerts: {
    bridgeLogout: {
      title: "{{network}} is disconnected",
      body: "Reconnect it to keep sending and receiving messages."
    },
    failedSend: {
      title: "Message not sent on {{network}}",
      body: "Open the chat to try again."
    },
    failedReply: {
      title: "Reply not sent",
      body: "It's saved as a draft. Open the chat to send it."
    },
    sessionExpired: {
      title: "You've been signed out",
      body: "Sign in again to keep receiving messages."
    }
  },
  prompt: { message: "Get notified of new messages", action: "Set up" },
  off: "Off",
  permission: { message: "Notifications are off", action: "Turn on" },
  changeFailed: "Couldn't change this setting. Try again.",
  delivery: "Delivery",
  modes: {
    sync: {
      title: "Sync connection",
      description: "No extra app, uses more battery"
    },
    unifiedpush: {
      title: "UnifiedPush",
      description: "Saves battery, needs a push app"
    },
    refresh: {
      title: "Background refresh",
      description: "Checks your server from time to time"
    }
  },
  noDistributor: "No distributor installed",
  privacyNote:
    "Neither uses Google. Messages are fetched from your server and decrypted on this device.",
  delayNote:
    "Notifications can be delayed by minutes or hours, because iOS decides when Sheaf may check. They stop if you swipe Sheaf away in the app switcher. If Sheaf is closed when a scheduled message is due, a notification asks you to open it.",
  fallback: "UnifiedPush isn't working, so the sync connection is in use.",
  distributor: "Distributor",
  battery: {
    message: "Battery optimization can delay notifications",
    action: "Turn off"
  },
  privacy: "Privacy",
  showText: {
    title: "Show message text",
    description:
      "When off, notifications, widgets and your watch show only who wrote."
  },
  test: {
    title: "Self-test",
    run: "Test notifications",
    rerun: "Test again",
    failed: "Couldn't finish the test. Try again.",
    passedLabel: "{{step}}: passed",
    failedLabel: "{{step}}: failed. {{advice}}",
    notification: {
      title: "Notifications work",
      body: "This is the test that you started."
    },
    passed: "A test notification is on its way.",
    passedWithGateway:
      "A test notification is on its way. If messages still don't notify and your push server has a private address, add it to ip_range_whitelist in Synapse.",
    steps: {
      permission: {
        title: "Permission",
        advice: "Allow notifications for Sheaf in your phone's settings."
      },
      background: {
        title: "Background activity",
        advice: "Let Sheaf run in the background in your phone's settings."
      },
      homeserver: {
        title: "Your server",
        advice: "Sheaf can't reach your server. Check your connection."
      },
      distributor: {
        title: "Distributor",
        advice:
          "The distributor gave Sheaf no address. Open it and check that it's connected."
      },
      gateway: {
        title: "Push gateway",
        advice:
          "Your push server has no Matrix gateway, or can't be reached. In ntfy, set base-url. Sheaf never uses a public gateway instead."
      },
      pusher: {
        title: "Push registration",
        advice: "Your server didn't accept the push address. Check its logs."
      },
      delivery: {
        title: "Test push",
        advice:
          "The test push didn't arrive. Check that the distributor is connected and may run in the background."
      }
    }
  }
} as const;
