import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { LANGUAGES } from "@khazri/domain/languages";
import { sendAnnouncement } from "@api/services/announcementService";
import AnnouncementCard from "@components/announcement/AnnouncementCard";
import Notice from "@components/Notice";
import ServerActionSheet from "@components/ServerActionSheet";
import useNow from "@hooks/useNow";
import useServerAction from "@hooks/useServerAction";
import LANGUAGE_NAMES from "@i18n/languageNames";

/** `onSent` is called once the sheet is hidden: a screen must not close under an open modal. */
const SendSheet = ({ sheet, onSent }) => {
  const { t } = useTranslation();
  const now = useNow();
  const action = useServerAction(sendAnnouncement);
  const isSent = useRef(false);
  const announcement = sheet.subject;
  const [fallbackLanguage] = Object.keys(announcement.translations);
  const missingLanguages = LANGUAGES.filter((language) => !announcement.translations[language]);

  const confirmSending = async () => {
    if (!isSent.current && (await action.run(announcement)).isSuccess) {
      isSent.current = true;
      sheet.close();
    }
  };

  return (
    <ServerActionSheet
      isVisible={sheet.isVisible}
      action={action}
      title={t("club.sendTitle")}
      message={t("club.sendMessage")}
      confirmLabel={t("club.sendNow")}
      cancelLabel={t("club.backToText")}
      onConfirm={confirmSending}
      onClose={sheet.close}
      onHidden={() => isSent.current && onSent()}
    >
      <AnnouncementCard announcement={{ ...announcement, sentAt: now }} />
      {missingLanguages.length > 0 && (
        <Notice
          tone="warning"
          message={t("club.missingLanguages", {
            languages: missingLanguages.map((language) => LANGUAGE_NAMES[language]).join(", "),
            fallback: LANGUAGE_NAMES[fallbackLanguage],
          })}
        />
      )}
    </ServerActionSheet>
  );
};

export default SendSheet;
