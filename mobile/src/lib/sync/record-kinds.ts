// All that differs between the kinds of record in the outbox: the route, and where the record is kept.
import type { FieldKey } from "@garbage/protocol";
import * as z from "zod";

import { ApiError } from "../api/request";
import {
  type Edit,
  type FieldsOf,
  type RecordKind,
  breakFieldsRecord,
  breakSettingRecord,
  fieldsOfStored,
  reminderFieldsRecord,
  reminderRecord,
  sideRecord,
  storedTypeRecord,
} from "../storage/records";
import { isUnderstood } from "../storage/schedule-records";
import type { Device, DeviceState } from "../store/device";
import { adoptAccount, adoptTypes } from "./adopt";

type Reply<F> = {
  applied: boolean;
  /** What the edit found, if the server wrote it. */
  previous?: F | null;
  /** What now stands. */
  current: F | null;
};

type Kind<K extends RecordKind> = {
  /** The server's version as last seen. */
  stored: (state: DeviceState, id: string) => { updatedAt: string } | undefined;
  /** Sends the edit, and stores the record that comes back. */
  send: (
    device: Device,
    edit: Edit<K>,
    changed: FieldKey[] | undefined,
  ) => Promise<Reply<FieldsOf[K]>>;
};

const outcomeRecord = z.object({ applied: z.boolean(), previous: sideRecord.optional() });
const query = { previous: "true" } as const;

function outcomeIn<F>(reply: unknown): Omit<Reply<F>, "current"> {
  return outcomeRecord.parse(reply) as Omit<Reply<F>, "current">;
}

/** Only a type can be deleted. */
function required<T>(value: T | null): T {
  if (value === null) throw new ApiError(422, "invalid");
  return value;
}

export const RECORD_KINDS: { [K in RecordKind]: Kind<K> } = {
  type: {
    stored: ({ snapshot }, id) => snapshot?.types.find((type) => type.id === id),
    async send(device, { id, fields, updatedAt, ...edit }, changed) {
      const held = device.state.snapshot?.types.find((type) => type.id === id);
      if (held && !isUnderstood(fieldsOfStored(held))) throw new ApiError(426, "update_required");
      const [path, householdId] = [{ id }, required(edit.householdId)];
      const reply = await device.write((api) =>
        fields
          ? api.PUT("/types/{id}", {
              params: { path, query },
              // A date list that is left out would stay as stored.
              body: {
                addedDates: [],
                skippedDates: [],
                ...fields,
                householdId,
                updatedAt,
                changed,
              },
            })
          : api.DELETE("/types/{id}", { params: { path, query: { ...query, updatedAt } } }),
      );
      const [outcome, type] = [
        outcomeIn<FieldsOf["type"]>(reply),
        storedTypeRecord.nullable().parse(reply.type),
      ];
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
    stored: ({ account }) => account?.household?.breakSetting,
    async send(device, { id, fields, updatedAt }, changed) {
      const body = { ...required(fields), updatedAt, changed };
      const reply = await device.write((api) =>
        api.PUT("/households/{id}/breaks", { params: { path: { id }, query }, body }),
      );
      const [{ account }, breakSetting] = [device.state, breakSettingRecord.parse(reply)];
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
    stored: ({ account }) => account?.reminder,
    async send(device, { fields, updatedAt }, changed) {
      const body = { ...required(fields), updatedAt, changed };
      const reply = await device.write((api) =>
        api.PUT("/me/reminder", { params: { query }, body }),
      );
      const [{ account }, reminder] = [device.state, reminderRecord.parse(reply)];
      if (account) await adoptAccount(device, { ...account, reminder });
      return { ...outcomeIn(reply), current: reminderFieldsRecord.parse(reply) };
    },
  },
};
