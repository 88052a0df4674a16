import type { District } from "@garbage/leaflet";
import { summarizeSchedule } from "@garbage/recurrence";
import { type ReactNode, useMemo } from "react";
import { Keyboard } from "react-native";

import { ActionButton } from "@/components/ui/action-button";
import { TextBox } from "@/components/ui/fields/text-box";
import { Page } from "@/components/ui/page";
import { Placeholder } from "@/components/ui/placeholder";
import { Row } from "@/components/ui/row";
import { useToday } from "@/lib/dates/clock";
import { useMessages } from "@/lib/messages";

import { LongList } from "../long-list";
import { districtFinder } from "./search";

type Props = {
  back: ReactNode;
  districts: District[];
  query: string;
  onQuery: (query: string) => void;
  onPick: (district: District) => void;
  onCopyByHand: () => void;
};

export function DistrictStep({
  back,
  districts,
  query,
  onQuery,
  onPick,
  onCopyByHand,
}: Props): ReactNode {
  const t = useMessages();
  const today = useToday();
  const say = t.leaflet.district;
  const find = useMemo(() => districtFinder(districts.map(({ name }) => name)), [districts]);
  const found = find(query);

  function row(at: number): ReactNode {
    const district = districts[at] as District;
    // Most people know their burnable days, which tells two districts of one name apart.
    const { sample } = district;
    return (
      <Row
        key={at}
        leadsOn
        label={district.name || say.unnamed}
        detail={
          sample &&
          t.common.labelled(
            sample.name,
            summarizeSchedule({ ...sample, skipHolidays: false }, t.language, today),
          )
        }
        onPress={() => {
          Keyboard.dismiss();
          onPick(district);
        }}
      />
    );
  }

  return (
    <Page title={say.title} leading={back}>
      <TextBox
        label={say.search}
        value={query}
        help={say.count(found.length)}
        inputMode="search"
        autoCorrect={false}
        autoCapitalize="none"
        clearButtonMode="while-editing"
        onChangeText={onQuery}
      />
      {found.length > 0 ? (
        <LongList key={query} items={found} first={30} row={row} />
      ) : (
        <Placeholder title={say.none} help={say.noneHelp}>
          <ActionButton kind="quiet" label={t.leaflet.copyByHand} onPress={onCopyByHand} />
        </Placeholder>
      )}
    </Page>
  );
}
