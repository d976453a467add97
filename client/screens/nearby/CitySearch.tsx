import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardController } from "react-native-keyboard-controller";
import { AppText } from "@/components/AppText";
import { Banner, OfflineBanner } from "@/components/Banner";
import { Row, RowGroup } from "@/components/Row";
import { QueryContent } from "@/components/States";
import { TextField } from "@/components/TextField";
import { useCities, type City } from "@/hooks/queries/places";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";

const SEARCH_DEBOUNCE_MS = 250;

export function CitySearch({ onChoose }: { onChoose(city: City): void }): ReactElement {
  const { t } = useTranslation("nearby");
  const [text, setText] = useState("");
  const query = useCities(useDebouncedValue(text.trim(), SEARCH_DEBOUNCE_MS));

  return (
    <>
      <TextField
        label={t("city.label")}
        placeholder={t("city.placeholder")}
        value={text}
        maxLength={100}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={setText}
        onSubmitEditing={() => KeyboardController.dismiss()}
      />
      {query.data && <OfflineBanner message={t("city.offline")} />}
      <QueryContent query={query}>
        {(cities) =>
          cities.length === 0 ? (
            <Banner tone="neutral" icon="search" message={t("city.noMatch")} />
          ) : (
            <RowGroup>
              {cities.map((city) => (
                <Row
                  key={city.id}
                  icon="map-pin"
                  title={city.name}
                  detail={city.province ?? undefined}
                  onPress={() => onChoose(city)}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryContent>
      <AppText variant="caption" tone="neutral" isCentered>
        {t("city.credit")}
      </AppText>
    </>
  );
}
