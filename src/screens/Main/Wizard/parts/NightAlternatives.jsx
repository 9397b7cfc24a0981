import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Phone from "lucide-react-native/icons/phone";
import { useTranslation } from "react-i18next";
import ListRow from "@components/ListRow";
import Notice from "@components/Notice";
import Surface from "@components/Surface";
import useFormatters from "@hooks/useFormatters";
import useResource from "@hooks/useResource";
import { callPhone } from "@utils/externalLinks";
import { useWizard } from "../WizardContext";

/** Says that the night is full, closed or passed, and offers the nearest nights with a fitting table. */
const NightAlternatives = ({ state, alternatives }) => {
  const { t } = useTranslation();
  const { formatNight } = useFormatters();
  const { draft, pickNight } = useWizard();
  const phone = useResource("venue").data?.phone;
  const hasAlternatives = alternatives.length > 0;
  const night = formatNight(draft.businessDate);
  const party = t("common.guestCount", { count: draft.guests });

  return (
    <>
      <Notice
        tone="warning"
        isBoxed
        title={t(`wizard.date.noTables.${state}`, { night, party })}
        message={hasAlternatives ? t("wizard.date.alternatives") : t("wizard.date.noAlternatives")}
      />
      {(hasAlternatives || Boolean(phone)) && (
        <Surface isList>
          {alternatives.map(({ businessDate, freeCount }) => (
            <ListRow
              key={businessDate}
              icon={CalendarCheck}
              tone="accent"
              title={formatNight(businessDate)}
              subtitle={t("wizard.date.freeTables", { count: freeCount })}
              onPress={() => pickNight(businessDate)}
            />
          ))}
          {!hasAlternatives && (
            <ListRow icon={Phone} title={t("common.callClub")} onPress={() => callPhone(phone)} />
          )}
        </Surface>
      )}
    </>
  );
};

export default NightAlternatives;
