export const signIn = {
  intro:
    "Enter your town's garbage days once. See them on a calendar, get a morning reminder, and share them with your family.",
  button: "Sign in",
  noPassword: "No email or password. This device keeps a key to your account.",
  failed: "Sign-in failed, try again",
  noServer: "This build has no server address. Build it with EXPO_PUBLIC_SERVER_URL set.",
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
