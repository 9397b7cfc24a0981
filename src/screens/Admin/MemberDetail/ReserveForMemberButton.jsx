import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import Button from "@components/Button";
import Notice from "@components/Notice";
import useConnection from "@hooks/useConnection";
import routeNames from "@navigation/routeNames";

/** Opens the wizard with the first of `cards` that is not blocked. */
const ReserveForMemberButton = ({ member, cards }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOffline } = useConnection();
  const card = cards.find(({ blocked }) => !blocked);

  if (member.disabled || !card) {
    return <Notice isBoxed message={t("members.cannotReserve")} />;
  }

  const openWizard = () =>
    navigation.navigate(routeNames.wizard, {
      member: {
        memberCardId: card.id,
        displayName: member.displayName,
        cardNumber: card.cardNumber,
      },
    });

  return (
    <Button icon={Plus} label={t("members.reserve")} isDisabled={isOffline} onPress={openWizard} />
  );
};

export default ReserveForMemberButton;
