import { useNavigation } from "@react-navigation/native";
import MoonStar from "lucide-react-native/icons/moon-star";
import Sunrise from "lucide-react-native/icons/sunrise";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getBusinessDate } from "@khazri/domain/businessDate";
import { updateReservationSettings } from "@api/services/clubService";
import spacing from "@assets/spacing";
import EditorScreen from "@components/admin/EditorScreen";
import Divider from "@components/Divider";
import SectionHeader from "@components/SectionHeader";
import Surface from "@components/Surface";
import ToggleRow from "@components/ToggleRow";
import useDiscardGuard from "@hooks/useDiscardGuard";
import useNow from "@hooks/useNow";
import useSchemaForm from "@hooks/useSchemaForm";
import useServerAction from "@hooks/useServerAction";
import { presentToast } from "@utils/toast";
import ClosedDatesField from "./ClosedDatesField";
import HourField from "./HourField";
import NumberRow from "./NumberRow";
import { pickChangedFields, settingsFormSchema, toFormValues } from "./settingsForm";

const SettingsEditor = ({ settings }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tonight = getBusinessDate(useNow());
  const saveAction = useServerAction(updateReservationSettings);
  const [initialSettings] = useState({
    ...settings,
    closedDates: settings.closedDates.filter((date) => date >= tonight),
  });
  const form = useSchemaForm(settingsFormSchema, toFormValues(initialSettings));
  const { field: autoConfirm } = useController({ control: form.control, name: "autoConfirm" });
  const { isDirty, errors } = form.formState;
  const guard = useDiscardGuard(isDirty);

  const submitForm = form.handleSubmit(async (fields) => {
    if ((await saveAction.run(pickChangedFields(fields, initialSettings))).isSuccess) {
      presentToast({ message: t("club.settingsSaved") });
      guard.allowLeaving();
      navigation.goBack();
    }
  });

  return (
    <EditorScreen
      title={t("club.settings")}
      guard={guard}
      error={errors.closeHour?.message ?? saveAction.errorMessage}
      submitLabel={t("common.save")}
      isBusy={saveAction.isPending}
      isSubmitDisabled={!isDirty}
      onSubmit={submitForm}
    >
      <View style={styles.hours}>
        <HourField form={form} name="openHour" label={t("club.opens")} icon={MoonStar} />
        <HourField form={form} name="closeHour" label={t("club.closes")} icon={Sunrise} />
      </View>
      <View>
        <SectionHeader variant="overline" title={t("club.reservations")} />
        <Surface isList>
          <ToggleRow
            label={t("club.autoConfirm")}
            hint={t("club.autoConfirmHint")}
            value={autoConfirm.value}
            onChange={autoConfirm.onChange}
          />
          <Divider />
          <NumberRow form={form} name="maxDaysAhead" />
          <Divider />
          <NumberRow form={form} name="maxGuestsPerTable" />
          <Divider />
          <NumberRow form={form} name="maxTablesPerGuest" />
        </Surface>
      </View>
      <View>
        <SectionHeader variant="overline" title={t("club.billsAndQueue")} />
        <Surface isList>
          <NumberRow form={form} name="serviceChargePct" inputMode="decimal" />
          <Divider />
          <NumberRow form={form} name="queueMinutesPerParty" />
        </Surface>
      </View>
      <ClosedDatesField form={form} tonight={tonight} />
    </EditorScreen>
  );
};

export default SettingsEditor;

const styles = StyleSheet.create({
  hours: { flexDirection: "row", gap: spacing.md },
});
