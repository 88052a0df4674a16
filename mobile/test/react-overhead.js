// Bookkeeping that React does for its developer tools, and that would take a fifth of the run.
import React from "react";

// It reads the time around every component, and the preset's mock would record each call.
performance.now = Date.now;

// It records where each element was made, until this count reaches its limit.
Object.defineProperty(
  React.__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE,
  "recentlyCreatedOwnerStacks",
  { get: () => Infinity, set() {} },
);
