import Martini from "lucide-react-native/icons/martini";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import spacing from "@assets/spacing";
import BottomBar from "@components/BottomBar";
import Button from "@components/Button";
import MenuSkeleton from "@components/menu/MenuSkeleton";
import ResourceView from "@components/ResourceView";
import Screen from "@components/Screen";
import ScreenHeader from "@components/ScreenHeader";
import StateMessage from "@components/StateMessage";
import useResource from "@hooks/useResource";
import routeNames from "@navigation/routeNames";
import { selectIsManager } from "@redux/selectors";
import ClubMenuList from "./ClubMenuList";

const ClubMenu = ({ navigation }) => {
  const { t } = useTranslation();
  const isManager = useSelector(selectIsManager);
  const menuResource = useResource("menuItems");

  const footer = isManager && (
    <BottomBar>
      <Button
        icon={Plus}
        label={t("club.newItem")}
        onPress={() => navigation.navigate(routeNames.menuItemForm)}
      />
    </BottomBar>
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t("club.menu")} />}
      footer={footer}
      contentStyle={styles.content}
    >
      <ResourceView resources={[menuResource]} skeleton={<MenuSkeleton />}>
        {(menuItems) =>
          menuItems.length > 0 ? (
            <ClubMenuList menuItems={menuItems} isEditable={isManager} />
          ) : (
            <StateMessage
              icon={Martini}
              title={t("menu.emptyTitle")}
              message={t("club.emptyMenuMessage")}
            />
          )
        }
      </ResourceView>
    </Screen>
  );
};

export default ClubMenu;

const styles = StyleSheet.create({
  content: { gap: spacing.sm, overflow: "hidden" },
});
