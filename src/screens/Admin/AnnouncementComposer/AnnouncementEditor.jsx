import { useNavigation } from "@react-navigation/native";
import Link from "lucide-react-native/icons/link";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { LANGUAGES } from "@khazri/domain/languages";
import EditorScreen from "@components/admin/EditorScreen";
import { getInputName } from "@components/admin/translatedFields";
import FormTextField from "@components/FormTextField";
import SegmentedControl from "@components/SegmentedControl";
import useDiscardGuard from "@hooks/useDiscardGuard";
import useSchemaForm from "@hooks/useSchemaForm";
import useSheetState from "@hooks/useSheetState";
import LANGUAGE_NAMES from "@i18n/languageNames";
import { presentToast } from "@utils/toast";
import AnnouncementPreview from "./AnnouncementPreview";
import {
  createAnnouncementFormSchema,
  EMPTY_VALUES,
  MAX_LENGTHS,
  TEXT_FIELDS,
  toAnnouncementFields,
} from "./announcementValues";
import SendSheet from "./SendSheet";

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

const AnnouncementEditor = () => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const [language, setLanguage] = useState(i18n.language);
  const form = useSchemaForm(createAnnouncementFormSchema(language), EMPTY_VALUES);
  const values = useWatch({ control: form.control });
  const guard = useDiscardGuard(form.formState.isDirty);
  const sendSheet = useSheetState();

  const showInvalidLanguage = (errors) => {
    const hasError = (candidate) =>
      TEXT_FIELDS.some((fieldName) => errors[getInputName(fieldName, candidate)]);
    setLanguage([language, ...LANGUAGES].find(hasError) ?? language);
  };

  const reviewForm = form.handleSubmit(
    (validValues) => sendSheet.open(toAnnouncementFields(validValues)),
    showInvalidLanguage,
  );

  const handleSent = () => {
    presentToast({ message: t("club.announcementSent") });
    guard.allowLeaving();
    navigation.goBack();
  };

  return (
    <EditorScreen
      title={t("club.announcement")}
      guard={guard}
      submitLabel={t("club.reviewAndSend")}
      onSubmit={reviewForm}
    >
      <AnnouncementPreview values={values} language={language} />
      <SegmentedControl
        label={t("club.language")}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setLanguage}
      />
      {TEXT_FIELDS.map((fieldName) => {
        const name = getInputName(fieldName, language);
        return (
          <FormTextField
            key={name}
            form={form}
            name={name}
            label={t(`club.announcementFields.${fieldName}`)}
            hint={`${values[name].length} / ${MAX_LENGTHS[fieldName]}`}
            multiline={fieldName === "body"}
          />
        );
      })}
      <FormTextField
        form={form}
        name="imageUrl"
        label={t("club.imageUrl")}
        hint={t("club.imageUrlHint")}
        icon={Link}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {sendSheet.subject && <SendSheet sheet={sendSheet} onSent={handleSent} />}
    </EditorScreen>
  );
};

export default AnnouncementEditor;
