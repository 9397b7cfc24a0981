import { useNavigation } from "@react-navigation/native";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Phone from "lucide-react-native/icons/phone";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatPhone } from "@khazri/domain/phone";
import spacing from "@assets/spacing";
import Avatar from "@components/Avatar";
import IconButton from "@components/IconButton";
import ListRow from "@components/ListRow";
import Notice from "@components/Notice";
import Surface from "@components/Surface";
import useResource from "@hooks/useResource";
import routeNames from "@navigation/routeNames";
import { callPhone } from "@utils/externalLinks";

/** For an admin: who the reservation belongs to. */
const GuestCard = ({ reservation }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId, guestName, guestPhone, note } = reservation;
  const isMember = Boolean(userId);
  const { data: photo } = useResource("profilePhoto", { userId }, { isEnabled: isMember });

  const details = [
    guestPhone && formatPhone(guestPhone),
    !isMember && t("reservation.guest.nonMember"),
  ];
  const memberProps = isMember && {
    label: t("reservation.guest.openMember", { name: guestName }),
    onPress: () => navigation.navigate(routeNames.memberDetail, { userId }),
  };

  return (
    <Surface isList>
      <View style={styles.row}>
        <ListRow
          leading={<Avatar name={guestName} photoUrl={photo?.photoUrl} />}
          title={guestName}
          subtitle={details.filter(Boolean).join("\n")}
          style={styles.identity}
          {...memberProps}
        />
        {Boolean(guestPhone) && (
          <IconButton
            icon={Phone}
            label={t("reservation.guest.call", { name: guestName })}
            onPress={() => callPhone(guestPhone)}
          />
        )}
      </View>
      {Boolean(note) && (
        <Notice
          tone="vip"
          icon={MessageSquareText}
          message={t("reservation.quote", { text: note })}
          style={styles.note}
        />
      )}
    </Surface>
  );
};

export default GuestCard;

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  identity: { flex: 1, gap: spacing.sm },
  note: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
