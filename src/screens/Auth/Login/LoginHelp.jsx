import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing, { sizes } from "@assets/spacing";
import AppText from "@components/AppText";
import Touchable from "@components/Touchable";
import useResource from "@hooks/useResource";
import { callPhone } from "@utils/externalLinks";

/** There is no self sign-up: the club creates accounts and resets passwords. */
const LoginHelp = () => {
  const { t } = useTranslation();
  const { data: venue } = useResource("venue");

  const question = (
    <AppText variant="small" color="textMuted" align="center">
      {t("auth.helpQuestion")}
    </AppText>
  );

  if (!venue?.phone) {
    return (
      <View style={styles.row}>
        {question}
        <AppText variant="small" color="textMuted">
          {t("auth.askAtDesk")}
        </AppText>
      </View>
    );
  }
  return (
    <Touchable
      label={t("common.callClub")}
      onPress={() => callPhone(venue.phone)}
      style={styles.row}
    >
      {question}
      <AppText variant="smallStrong" color="accent">
        {t("common.callClub")}
      </AppText>
    </Touchable>
  );
};

export default LoginHelp;

const styles = StyleSheet.create({
  // The answer moves to the next line as a whole.
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    justifyContent: "center",
    columnGap: spacing.xs,
  },
});
