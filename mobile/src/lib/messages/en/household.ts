export const setup = {
  title: "Your household",
  createTitle: "Start a new one",
  name: "Household name",
  create: "Create household",
  joinTitle: "Or join your family's household",
  code: "Invite code",
  codeHelp: "8 characters, from the household's owner.",
  join: "Join household",
};

export const household = {
  title: "Household",
  members: "Members",
  roles: { owner: "Owner", member: "Member" },
  you: (name: string): string => `${name} (you)`,
  rename: "Rename",
  renamed: "Renamed",
  invite: "Create invite code",
  inviteHelp: (until: string): string => `Works once, until ${until}`,
  share: "Share code",
  copied: "Copied",
  inviteText: (household: string, code: string): string =>
    `Join “${household}” in Garbage Day with the invite code ${code}`,
  remove: "Remove",
  removeTitle: (name: string): string => `Remove ${name}?`,
  removeBody: "They lose access at once. Unused invite codes stop working.",
  makeOwner: "Make owner",
  makeOwnerTitle: (name: string): string => `Make ${name} the owner?`,
  makeOwnerBody: "You become a member. Only the new owner can undo this.",
  leave: "Leave household",
  leaveTitle: "Leave this household?",
  leaveBody: "You will need a new invite code to come back.",
  delete: "Delete household",
  deleteTitle: "Delete this household?",
  deleteBody:
    "All its garbage types, invites and speaker links are deleted for every member. This cannot be undone.",
};
