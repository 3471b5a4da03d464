const NOT_REACHABLE = "Server not reachable";

export const auth = {
  serverSetup: {
    title: "Your server",
    description: "All your chats in one inbox, through your own Matrix server.",
    address: "Server address",
    addressPlaceholder: "example.org",
    continue: "Continue",
    searching: "Looking for your server…",
    privacy: "There is no account with us.\nYou sign in to your own server."
  },
  discoveryFailures: {
    invalidAddress: {
      title: NOT_REACHABLE,
      cause:
        "That isn't a server address. Enter a name like example.org, or your Matrix ID."
    },
    offline: {
      title: NOT_REACHABLE,
      cause: "You're offline. Connect to a network, then try again."
    },
    hostNotFound: {
      title: NOT_REACHABLE,
      cause:
        "No server has this name. Check the spelling, and turn on your VPN if the server needs one."
    },
    connectionFailed: {
      title: NOT_REACHABLE,
      cause:
        "The connection failed. Check the address, and that your server is running."
    },
    timeout: {
      title: NOT_REACHABLE,
      cause:
        "The server took too long to answer. Check that it can be reached from this network."
    },
    untrustedCertificate: {
      title: NOT_REACHABLE,
      cause:
        "This device doesn't trust the server's certificate. Renew it, or install your own certificate authority on this device."
    },
    notMatrixServer: {
      title: NOT_REACHABLE,
      cause:
        "This address answered, but not as a Matrix server. Try the server's full address, like matrix.example.org."
    },
    serverError: {
      title: NOT_REACHABLE,
      cause:
        "The server answered with an error. It may be restarting, so try again in a moment."
    },
    insecureRedirect: {
      title: NOT_REACHABLE,
      cause:
        "This address points to a server without HTTPS. Correct its .well-known file, or enter the http:// address yourself."
    },
    serverTooOld: {
      title: "This server is too old",
      cause:
        "Sheaf needs a newer version of Matrix. Update your server, then try again."
    },
    noSupportedLogin: {
      title: "Can't sign in to this server",
      cause:
        "It offers neither password nor SSO sign-in. Turn on one of them, then try again."
    }
  },
  plainHttp: {
    title: "Connect without encryption?",
    message:
      "This address starts with http://, so others on the network could read your password and messages. Continue only on a network you trust.",
    confirm: "Connect anyway"
  },
  signIn: {
    title: "Sign in",
    change: "Change",
    changeServer: "Change server, {{server}}",
    username: "Username",
    password: "Password",
    showPassword: "Show password",
    hidePassword: "Hide password",
    submit: "Sign in",
    or: "or",
    sso: "Continue with SSO",
    ssoOnly: "This server signs you in through your browser."
  },
  signInFailures: {
    wrongCredentials: "Wrong username or password",
    accountDeactivated: "This account has been deactivated.",
    accountLocked: "Your server's administrator has locked this account.",
    rateLimited: "Too many attempts. Try again later.",
    unreachable:
      "Can't reach your server. Check your connection, then try again.",
    ssoFailed: "SSO sign-in didn't finish. Try again.",
    differentUser:
      "This device holds another account's messages. Sign out first to switch accounts.",
    serverError: "Couldn't sign you in. Try again in a moment."
  },
  retryDelay: {
    seconds_one: "Too many attempts. Try again in {{count}} second.",
    seconds_other: "Too many attempts. Try again in {{count}} seconds.",
    minutes_one: "Too many attempts. Try again in {{count}} minute.",
    minutes_other: "Too many attempts. Try again in {{count, number}} minutes."
  },
  expired: {
    message: "Your session ended. Sign in again.",
    signOut: "Sign out instead"
  },
  unavailable: {
    title: "Storage not available",
    description:
      "Sheaf can't access the data it keeps on this device. Free up space or restart the device, then try again.",
    signOut: "Sign out and start over"
  },
  signOut: {
    title: "Sign out?",
    message:
      "This removes all messages and keys from this device. Drafts and unsent messages will be lost.",
    confirm: "Sign out"
  }
} as const;
