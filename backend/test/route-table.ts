// One valid request for each route, and the status it gets from:
// no token, a stranger who owns another household, a member, and the owner.
import { TYPE_COLORS } from "@garbage/recurrence";

import { START, startBackend } from "./backend";
import { weekly } from "./client";

const updatedAt = new Date(START).toISOString();

export async function furnish(backend) {
  const owner = await backend.newOwner();
  const member = await backend.newMember(owner);
  const sibling = await backend.newMember(owner);
  const stranger = await backend.newOwner();
  await owner.put({ updatedAt: new Date(START - 1).toISOString() }, "cans");
  const link = (await owner.call("POST", "/voice-links")).body;
  const feed = (await owner.call("POST", "/me/calendar-feed")).body.path.replace("/api/v1", "");
  const house = `/households/${owner.householdId}`;
  const type = {
    householdId: owner.householdId,
    name: "Cans",
    color: TYPE_COLORS[0],
    note: "Rinse",
    skipHolidays: true,
    updatedAt,
  };
  const rules = [
    ...weekly(1),
    { kind: "nthWeekday", nthPairs: [{ n: 2, weekday: 3 }] },
    { kind: "biweekly", weekdays: [2], anchorDate: "2027-01-05" },
  ];
  const reminder = { enabled: true, time: "07:00", remindWhenEmpty: false, deviceToken: "web:a" };

  const row = (statuses, path?, body?) => ({ statuses, path, body });
  const routes = {
    "GET /health": row([200, 200, 200, 200]),
    "GET /holidays": row([200, 200, 200, 200], "/holidays?year=2027"),
    "POST /auth/session": row([200, 200, 200, 200], undefined, {
      credential: "a".repeat(32),
      displayName: "New",
    }),
    "DELETE /auth/session": row([401, 204, 204, 204]),
    "PUT /auth/key-cookie": row([401, 422, 422, 204], undefined, { key: owner.key, isHttps: true }),
    "POST /auth/key-cookie/read": row([200, 200, 200, 200], undefined, { isHttps: true }),
    "GET /me": row([401, 200, 200, 200]),
    "PATCH /me": row([401, 200, 200, 200], undefined, { displayName: "Renamed" }),
    "DELETE /me": row([401, 204, 204, 409]),
    "PUT /me/reminder": row([401, 200, 200, 200], undefined, reminder),
    "GET /me/reminder/stream": row([401, 200, 200, 200], "/me/reminder/stream?deviceToken=web:a"),
    "POST /households": row([401, 409, 409, 409], undefined, { name: "Second", timezone: "UTC" }),
    "POST /households/join": row([401, 409, 409, 409], undefined, { code: await owner.invite() }),
    "PATCH /households/{id}": row([401, 403, 403, 200], house, { name: "Renamed" }),
    "DELETE /households/{id}": row([401, 403, 403, 204], house),
    "POST /households/{id}/invites": row([401, 403, 403, 200], `${house}/invites`),
    "GET /households/{id}/invites": row([401, 403, 403, 200], `${house}/invites`),
    "POST /households/{id}/invites/withdraw": row(
      [401, 403, 403, 204],
      `${house}/invites/withdraw`,
      { code: await owner.invite() },
    ),
    "POST /households/{id}/transfer": row([401, 403, 403, 200], `${house}/transfer`, {
      userId: member.id,
    }),
    "DELETE /households/{id}/members/{userId}": row(
      [401, 403, 403, 204],
      `${house}/members/${sibling.id}`,
    ),
    "PUT /households/{id}/breaks": row([401, 403, 200, 200], `${house}/breaks`, {
      breaks: [{ from: "12-31", to: "01-03" }],
      updatedAt,
    }),
    // A member gets as far as being told that an empty body is no PDF.
    "POST /households/{id}/leaflets": row([401, 403, 422, 422], `${house}/leaflets`),
    "GET /households/{id}/types": row([401, 403, 200, 200], `${house}/types`),
    "PUT /types/{id}": row([401, 403, 200, 200], "/types/cans", {
      ...type,
      rules,
      addedDates: ["2027-02-02"],
      changed: ["name", "2027-02-02"],
    }),
    "DELETE /types/{id}": row([401, 403, 200, 200], `/types/cans?updatedAt=${updatedAt}`),
    "GET /me/calendar-feed": row([401, 200, 200, 200]),
    "POST /me/calendar-feed": row([401, 200, 200, 200]),
    "DELETE /me/calendar-feed": row([401, 204, 204, 204]),
    "GET /me/calendar.ics": row([401, 200, 200, 200]),
    "GET /feeds/{secret}/garbage.ics": row([200, 200, 200, 200], feed),
    "GET /voice-links": row([401, 200, 403, 200]),
    "POST /voice-links": row([401, 200, 403, 200]),
    "DELETE /voice-links/{id}": row([401, 403, 403, 204], `/voice-links/${link.id}`),
    "POST /voice/link": row([401, 401, 401, 401], undefined, {
      assistantUserId: "a",
      linkCode: link.linkCode,
    }),
    "POST /voice/query": row([401, 401, 401, 401], undefined, {
      assistantUserId: "a",
      day: "today",
      locale: "ja",
    }),
  };
  const requests = Object.entries(routes).map(([route, { statuses, path, body }]) => {
    const [method, pattern] = route.split(" ");
    return { route, method, path: path ?? pattern, body, statuses };
  });
  return { requests, tokens: [undefined, stranger.token, member.token, owner.token] };
}

/** Each route's name and its place in `requests`, for a test per route. */
export async function listRoutes() {
  const backend = await startBackend();
  const { requests } = await furnish(backend).finally(backend.stop);
  return requests.map(({ route }, index) => [route, index]);
}
