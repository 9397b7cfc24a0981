import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { sizes } from "@assets/spacing";
import AppText from "@components/AppText";
import Touchable from "@components/Touchable";
import useResource from "@hooks/useResource";
import { callPhone } from "@utils/externalLinks";

/** There is no self sign-up: the club creates accounts and resets passwords. */
const LoginHelp = () => {
  const { t } = useTranslation();
  const { data: venue } = useResource("venue");

  if (!venue?.phone) {
    return (
      <AppText variant="small" color="textMuted" align="center" style={styles.text}>
        {t("auth.helpQuestion")} {t("auth.askAtDesk")}
      </AppText>
    );
  }
  return (
    <Touchable label={t("common.callClub")} onPress={() => callPhone(venue.phone)}>
      <AppText variant="small" color="textMuted" align="center" style={styles.text}>
        {t("auth.helpQuestion")}{" "}
        <AppText variant="smallStrong" color="accent">
          {t("common.callClub")}
        </AppText>
      </AppText>
    </Touchable>
  );
};

export default LoginHelp;

const styles = StyleSheet.create({
  text: { minHeight: sizes.touchTarget, paddingVertical: 13 },
});
