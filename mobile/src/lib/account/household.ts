// What a person does to the household. The server decides each of these, so they need a connection.
import { type Call, isApiError } from "../api/request";
import { STORAGE_KEYS } from "../storage/keys";
import { type Household, accountRecord } from "../storage/records";
import type { Device } from "../store/device";
import { adoptAccount, adoptTypes, dismissRemoval } from "../sync/adopt";
import { pull } from "../sync/pull";

async function change(device: Device, call: Call<Household | undefined>): Promise<void> {
  try {
    const household = (await device.write(call)) ?? null;
    await adoptAccount(device, accountRecord.parse({ ...device.state.account, household }), {
      byChoice: true,
    });
    await dismissRemoval(device);
  } catch (error) {
    // The device's data was out of date: a reply was lost, or another device got there first.
    if (isApiError(error) && [403, 404, 409].includes(error.status)) await pull(device);
    throw error;
  }
}

const params = (id: string): { path: { id: string } } => ({ path: { id } });

export async function createHousehold(device: Device, name: string): Promise<void> {
  await change(device, (api) => api.POST("/households", { body: { name } }));
  const id = device.state.account?.household?.id;
  if (id && !device.state.snapshot) await adoptTypes(device, id, []);
}

export async function joinHousehold(device: Device, code: string): Promise<void> {
  try {
    await change(device, (api) => api.POST("/households/join", { body: { code } }));
  } catch (error) {
    // Drop a spent code from storage only, so that the form still shows it beside the error.
    if (isApiError(error, "code_not_valid") && code === device.state.inviteCode)
      await device.storage.remove(STORAGE_KEYS.inviteCode);
    throw error;
  }
}

export function renameHousehold(device: Device, id: string, name: string): Promise<void> {
  return change(device, (api) =>
    api.PATCH("/households/{id}", { params: params(id), body: { name } }),
  );
}

export function transferOwnership(device: Device, id: string, userId: string): Promise<void> {
  return change(device, (api) =>
    api.POST("/households/{id}/transfer", { params: params(id), body: { userId } }),
  );
}

export function deleteHousehold(device: Device, id: string): Promise<void> {
  return change(device, (api) => api.DELETE("/households/{id}", { params: params(id) }));
}

/** Leaves, when `userId` is the user's own. */
export function removeMember(device: Device, id: string, userId: string): Promise<void> {
  return change(device, async (api) => {
    const path = { id, userId };
    const reply = await api.DELETE("/households/{id}/members/{userId}", { params: { path } });
    const household = device.state.account?.household;
    if (!household || userId === device.userId) return reply;
    const members = household.members.filter((member) => member.userId !== userId);
    return { ...reply, data: { ...household, members } };
  });
}

/** Removing a member withdraws the open invites. This does so when the member had already left. */
export async function withdrawOpenInvites(device: Device, id: string): Promise<void> {
  const open = await device.call((api) =>
    api.GET("/households/{id}/invites", { params: params(id) }),
  );
  for (const { code } of open) {
    await device.call((api) =>
      api.POST("/households/{id}/invites/withdraw", { params: params(id), body: { code } }),
    );
  }
}
