import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { Icon } from "@/components/ui/icon";
import { RowPanel } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import { useAction } from "@/components/use-action";
import { chooseLanguage, useChosenLanguage, useMessages } from "@/lib/messages";

const CHOICES = [null, "ja", "en"] as const;

export function LanguageChoice(): ReactNode {
  const t = useMessages().languageChoice;
  const chosen = useChosenLanguage();
  const [isOpen, setOpen] = useState(false);
  const [choose] = useAction(chooseLanguage);
  return (
    <RowPanel>
      <AppPressable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)}>
        <Row label={t.title} detail={t[chosen ?? "device"]}>
          <Icon name={isOpen ? "collapse" : "expand"} size={20} tone="muted" />
        </Row>
      </AppPressable>
      {isOpen && (
        <View role="radiogroup" aria-label={t.title}>
          {CHOICES.map((language) => (
            <AppPressable
              key={language ?? "device"}
              role="radio"
              aria-checked={language === chosen}
              onPress={() => choose(language)}
            >
              <Row label={t[language ?? "device"]}>
                {language === chosen && <Icon name="check" size={20} tone="accent" />}
              </Row>
            </AppPressable>
          ))}
        </View>
      )}
    </RowPanel>
  );
}
