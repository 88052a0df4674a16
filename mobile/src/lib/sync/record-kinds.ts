// All that differs between the kinds of record in the outbox: the route, and where the record is kept.
import type { FieldKey } from "@garbage/protocol";
import * as z from "zod";

import { ApiError } from "../api/request";
import { sideRecord } from "../storage/edit-record";
import {
  type Edit,
  type FieldsOf,
  type RecordKind,
  breakFieldsRecord,
  breakSettingRecord,
  fieldsOfStored,
  reminderFieldsRecord,
  reminderRecord,
  storedTypeRecord,
} from "../storage/records";
import type { Device, DeviceState } from "../store/device";
import { isReadable } from "../store/selectors";
import { adoptAccount, adoptTypes } from "./adopt";
import type { Reply } from "./settle";

type Stamps = Pick<Edit, "updatedAt" | "changedAt" | "baseUpdatedAt"> & {
  changed: FieldKey[] | undefined;
};

type Kind<K extends RecordKind> = {
  /** Unsent edits of a household's record go when the membership does. */
  belongsTo: "household" | "user";
  /** The server's version as last seen. */
  stored: (state: DeviceState, id: string) => { updatedAt: string } | undefined;
  /** Sends the edit, and stores the record that comes back. */
  send: (device: Device, edit: Edit<K>, stamps: Stamps) => Promise<Reply<FieldsOf[K]>>;
};

const outcomeRecord = z.object({
  applied: z.boolean(),
  lost: z.array(z.string()).optional(),
  unseen: z.array(z.string()).optional(),
  previous: sideRecord.optional(),
});
const query = { previous: "true" } as const;

function outcomeIn<F>(reply: unknown): Omit<Reply<F>, "current"> {
  return outcomeRecord.parse(reply) as Omit<Reply<F>, "current">;
}

/** Refuses null, since only a type can be deleted. */
function required<T>(value: T | null): T {
  if (value === null) throw new ApiError(422, "invalid");
  return value;
}

export const RECORD_KINDS: { [K in RecordKind]: Kind<K> } = {
  type: {
    belongsTo: "household",
    stored: ({ snapshot }, id) => snapshot?.types.find((type) => type.id === id),
    async send(device, { id, fields, updatedAt, ...edit }, stamps) {
      const held = device.state.snapshot?.types.find((type) => type.id === id);
      if (held && !isReadable(held, device.state.account?.household))
        throw new ApiError(426, "update_required");
      const path = { id };
      const householdId = required(edit.householdId);
      const reply = await device.write((api) =>
        fields
          ? api.PUT("/types/{id}", {
              params: { path, query },
              // Send empty lists explicitly: a date field that is left out keeps its stored value.
              body: {
                addedDates: [],
                skippedDates: [],
                movedDates: {},
                slips: {},
                ...fields,
                ...stamps,
                householdId,
              },
            })
          : api.DELETE("/types/{id}", { params: { path, query: { ...query, updatedAt } } }),
      );
      const outcome = outcomeIn<FieldsOf["type"]>(reply);
      const type = storedTypeRecord.nullable().parse(reply.type);
      const types = device.state.snapshot?.types;
      if (types) {
        // A map keeps a known type in its place, and puts a new one last.
        const byId = new Map(types.map((other) => [other.id, other]));
        if (type) byId.set(id, type);
        else byId.delete(id);
        await adoptTypes(device, householdId, [...byId.values()]);
      }
      return { ...outcome, current: type && fieldsOfStored(type) };
    },
  },

  breaks: {
    belongsTo: "household",
    stored: ({ account }) => account?.household?.breakSetting,
    async send(device, { id, fields }, stamps) {
      const body = { ...required(fields), ...stamps };
      const reply = await device.write((api) =>
        api.PUT("/households/{id}/breaks", { params: { path: { id }, query }, body }),
      );
      const { account } = device.state;
      const breakSetting = breakSettingRecord.parse(reply);
      if (account?.household?.id === id) {
        await adoptAccount(device, {
          ...account,
          household: { ...account.household, breakSetting },
        });
      }
      return { ...outcomeIn(reply), current: breakFieldsRecord.parse(reply) };
    },
  },

  reminder: {
    belongsTo: "user",
    stored: ({ account }) => account?.reminder,
    async send(device, { fields }, stamps) {
      const body = { ...required(fields), ...stamps };
      const reply = await device.write((api) =>
        api.PUT("/me/reminder", { params: { query }, body }),
      );
      const { account } = device.state;
      const reminder = reminderRecord.parse(reply);
      if (account) await adoptAccount(device, { ...account, reminder });
      return { ...outcomeIn(reply), current: reminderFieldsRecord.parse(reply) };
    },
  },
};
