import { useTranslation } from "react-i18next";
import Notice from "@components/Notice";

/** Renders nothing unless an edit with an unknown outcome holds the queue of `edits`. */
const FailedEditNotice = ({ edits }) => {
  const { t } = useTranslation();

  return edits.failureMessage ? (
    <Notice
      tone="danger"
      isBoxed
      title={t("bill.notSaved")}
      message={edits.failureMessage}
      actionLabel={t("common.retry")}
      onAction={edits.retry}
    />
  ) : null;
};

export default FailedEditNotice;
