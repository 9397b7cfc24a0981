import { useTranslation } from "react-i18next";
import FormSkeleton from "@components/admin/FormSkeleton";
import ManagerGate from "@components/admin/ManagerGate";
import useResource from "@hooks/useResource";
import MenuItemEditor from "./MenuItemEditor";

const MenuItemForm = ({ route }) => {
  const { t } = useTranslation();
  const menuResource = useResource("menuItems");
  const menuItemId = route.params?.menuItemId;
  const title = menuItemId ? t("club.editItem") : t("club.newItem");

  return (
    <ManagerGate
      title={title}
      resources={[menuResource]}
      skeleton={<FormSkeleton fieldCount={4} />}
    >
      {(menuItems) => (
        <MenuItemEditor title={title} menuItemId={menuItemId} menuItems={menuItems} />
      )}
    </ManagerGate>
  );
};

export default MenuItemForm;
