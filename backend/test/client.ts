// A family's API calls, for tests that run against any server address.
import { randomBytes, randomUUID } from "node:crypto";

import { TYPE_COLORS } from "@garbage/recurrence";

export const weekly = (...weekdays: number[]) => [{ kind: "weekly", weekdays }];

export function clientOf(serverUrl: () => string, now: () => number = Date.now) {
  async function call(method: string, path: string, token?: string, body?: unknown, headers = {}) {
    const response = await fetch(`${serverUrl()}/api/v1${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { "content-type": "application/json" }),
        ...headers,
      },
      body: typeof body === "string" ? body : JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  }

  async function signUp(displayName = "Owner", key = randomBytes(16).toString("hex")) {
    const { body } = await call("POST", "/auth/session", undefined, {
      credential: key,
      displayName,
    });
    const person = {
      key,
      id: body.user.id as string,
      token: body.token as string,
      householdId: body.householdId as string,
      call: (method: string, path: string, json?: unknown) => call(method, path, body.token, json),
      put: (fields = {}, id: string = randomUUID()) =>
        person.call("PUT", `/types/${id}`, {
          householdId: person.householdId,
          name: "Burnable",
          color: TYPE_COLORS[0],
          skipHolidays: false,
          rules: weekly(1, 4),
          updatedAt: new Date(now()).toISOString(),
          ...fields,
        }),
      types: async () => (await person.call("GET", `/households/${person.householdId}/types`)).body,
      /** Opens this session's reminder stream. */
      listen: (deviceToken: string) =>
        fetch(`${serverUrl()}/api/v1/me/reminder/stream?deviceToken=${deviceToken}`, {
          headers: { authorization: `Bearer ${body.token}` },
        }),
      setBreaks: (breaks: unknown[], more = {}) =>
        person.call("PUT", `/households/${person.householdId}/breaks`, {
          breaks,
          updatedAt: new Date(now()).toISOString(),
          ...more,
        }),
      join: (code: string) => person.call("POST", "/households/join", { code }),
      invite: async () =>
        (await person.call("POST", `/households/${person.householdId}/invites`)).body.code,
    };
    return person;
  }

  async function newOwner(household = {}, displayName = "Owner") {
    const owner = await signUp(displayName);
    owner.householdId = (
      await owner.call("POST", "/households", { name: "Home", ...household })
    ).body.id;
    return owner;
  }

  async function newMember(owner: Awaited<ReturnType<typeof signUp>>, displayName = "Member") {
    const member = await signUp(displayName);
    member.householdId = (await member.join(await owner.invite())).body.id;
    return member;
  }

  return { call, signUp, newOwner, newMember };
}
