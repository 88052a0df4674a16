export const signIn = {
  intro:
    "Enter your town's garbage days once. See them on a calendar, get a morning reminder, and share them with your family.",
  button: "Sign in",
  noPassword: "No email or password. This device keeps a key to your account.",
  failed: "Sign-in failed, try again",
  opensAccount: (name?: string): string =>
    name
      ? `Sign in opens the account of ${name}.`
      : "Sign in opens the account that was last used on this device.",
  newAccount: "Make a new account",
  replacesKey: (name?: string): string =>
    `Another account replaces this device's key to ${name ? `the account of ${name}` : "its last account"}. Copy that key first.`,
  continueAs: (name: string): string => `Continue as ${name}`,
  someoneElse: "Someone else?",
  stillHere: "You are signed out, but anyone who uses this device can sign in as you.",
  offerToForget: "Forget this account here",
  forgetHelp: (name?: string): string =>
    `This takes the key to ${name ? `the account of ${name}` : "the last account"} off this device. The account is not deleted. Copy the key first, unless another device has it.`,
  forget: "Forget the account",
  forgetTitle: "Forget this account?",
  forgetBody: "Without a copy of its key, nobody can open it again.",
  forgetBodyWithChanges:
    "Without a copy of its key, nobody can open it again. Any unsent or unreviewed changes on this device are lost.",
  forgetAction: "Forget",
  forgotten: "This device has forgotten the account.",
  endedBy: {
    server:
      "You have been signed out, perhaps because the server was restored from a backup. Sign in again. Any unsent changes are still on this device.",
    deletion: "The account has been deleted, and its data removed from this device.",
  },
  accountGone:
    "The server has no account for this device's key. It was deleted, or the server was restored from an older backup. Enter your name to start a new one, with a new key. Copy the old key first if a newer backup may be restored.",
  yourName: "Your name",
  yourNameHelp: "Your household will see this.",
  continue: "Continue",
  haveKey: "I have an account key",
  key: "Account key",
  keyHelp: "Find it in Settings on the device where you are signed in.",
  keyMalformed: "An account key has 32 characters: digits and the letters A to F",
  keyUnknown: "No account has this key. Check it for typing mistakes",
  replaceKeyTitle: "Replace this device's key?",
  replaceKeyBody:
    "This device holds the key to another account. Without a copy of that key, you cannot open that account again.",
  replaceKey: "Replace",
};

export const server = {
  choose: "Choose your family's server",
  current: (name: string): string => `Server: ${name}`,
  backTo: (name: string): string => `Go back to ${name}`,
  address: "Server address",
  addressHelp: "Ask whoever runs your family's server, or paste an invite.",
  keyStays: "Has your server only moved? Copy your key first, to sign in at its new address.",
  problems: {
    malformed: "Enter an address such as garbage.example.com",
    insecure:
      "Plain HTTP would expose your account key. Use the server's https:// address, or ask whoever runs it to set up HTTPS.",
    unreachable:
      "The server did not answer. Check the address and your connection, and that the server is running with a valid HTTPS certificate.",
    notOurs: "That address is not a Garbage Day server. Check it with whoever runs yours.",
    tooOld: "That server is too old for this app. Ask whoever runs it to update it.",
  },
};
