import { useTranslation } from "react-i18next";
import { View } from "react-native";
import * as v from "valibot";
import { imageUrlSchema } from "@khazri/domain/clubSchemas";
import { listFilledLanguages } from "@components/admin/translatedFields";
import AnnouncementCard from "@components/announcement/AnnouncementCard";
import useNow from "@hooks/useNow";
import { getTexts, TEXT_FIELDS } from "./announcementValues";

/** The banner that a member who reads in `language` would get. */
const AnnouncementPreview = ({ values, language }) => {
  const { t } = useTranslation();
  const now = useNow();
  const filledLanguages = listFilledLanguages(values, TEXT_FIELDS);
  const shownLanguage = filledLanguages.includes(language) ? language : filledLanguages[0];
  const { title, body } = getTexts(values, shownLanguage ?? language);
  const imageUrl = v.parse(v.fallback(imageUrlSchema, null), values.imageUrl);

  return (
    <View testID="announcement-preview">
      <AnnouncementCard
        announcement={{
          title: title.trim() || t("club.previewTitle"),
          body: body.trim() || t("club.previewBody"),
          imageUrl,
          sentAt: now,
        }}
      />
    </View>
  );
};

export default AnnouncementPreview;
