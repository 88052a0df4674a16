export const setup = {
  title: "Your household",
  createTitle: "Start a new one",
  name: "Household name",
  create: "Create household",
  joinTitle: "Or join your family's household",
  invitedTitle: (server: string): string => `Your invite on ${server}`,
  code: "Invite code",
  codeHelp: "8 characters from the household's owner. You can paste their whole message.",
  join: "Join household",
};

export const join = {
  title: "Invite",
  signInFirst: (code: string, server: string): string =>
    `Sign in to join with the invite code ${code} on ${server}.`,
  dismiss: "Dismiss invite",
  openInApp: "Have the phone app? Open the invite there",
  switchTitle: (server: string): string => `This invite is for ${server}`,
  switchHelp:
    "Use that server only if you know who sent the invite. It has its own accounts, and gets nothing from any other.",
  leavingServer: (server: string): string =>
    `Reminders from ${server} stop. Your account and unsent changes there stay on this phone until you switch back.`,
  switch: "Use this server",
  otherServer: (server: string): string =>
    `This invite is for ${server}. Open its link, or enter only the code.`,
  broken: "This invite link is incomplete",
  brokenHelp: "Ask for it again, or type the 8-character code after signing in.",
  alreadyIn: (household: string): string => `You are already in “${household}”`,
  alreadyInHelp: "To join another household, leave this one in Settings, then open the link again.",
};

export const household = {
  title: "Household",
  members: "Members",
  roles: { owner: "Owner", member: "Member" },
  you: (name: string): string => `${name} (you)`,
  numbered: (name: string, number: number): string => `${name} #${number}`,
  roleSince: (role: string, when: string): string => `${role}, joined ${when}`,
  rename: "Rename",
  renamed: "Renamed",
  invite: "Create invite code",
  inviteHelp: (until: string): string => `Works once, until ${until}`,
  share: "Share code",
  copied: "Copied",
  inviteText: (household: string, code: string, link: string): string =>
    `Join “${household}” in Garbage Day with the invite code ${code}, or open this link:\n${link}`,
  invitesUnknown: "Could not check which codes are open.",
  withdraw: "Withdraw",
  withdrawTitle: (code: string): string => `Withdraw ${code}?`,
  withdrawBody: "Nobody can join with this code or its link any more.",
  remove: "Remove",
  removeTitle: (name: string): string => `Remove ${name}?`,
  removeBody: "They lose access at once. Unused invite codes stop working.",
  alreadyGone: (name: string): string => `${name} is no longer in the household.`,
  makeOwner: "Make owner",
  makeOwnerTitle: (name: string): string => `Make ${name} the owner?`,
  makeOwnerBody:
    "You become a member. Linked speakers and open invite codes pass to them. Only the new owner can undo this.",
  nowOwner: (household: string): string =>
    `You are now the owner of “${household}”. Invite and remove members in Settings.`,
  leave: "Leave household",
  leaveTitle: "Leave this household?",
  leaveBody: "You will need a new invite code to come back.",
  delete: "Delete household",
  deleteTitle: "Delete this household?",
  deleteBody:
    "All its garbage types, invites and speaker links are deleted for every member. This cannot be undone.",
};
