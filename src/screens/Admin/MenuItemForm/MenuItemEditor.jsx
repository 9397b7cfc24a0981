import { useNavigation } from "@react-navigation/native";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { saveMenuItem } from "@api/services/clubService";
import spacing from "@assets/spacing";
import EditorScreen from "@components/admin/EditorScreen";
import AppText from "@components/AppText";
import MoneyField from "@components/MoneyField";
import SectionHeader from "@components/SectionHeader";
import Surface from "@components/Surface";
import ToggleRow from "@components/ToggleRow";
import useDiscardGuard from "@hooks/useDiscardGuard";
import useFormatters from "@hooks/useFormatters";
import useSchemaForm from "@hooks/useSchemaForm";
import useServerAction from "@hooks/useServerAction";
import { presentToast } from "@utils/toast";
import CategoryField from "./CategoryField";
import IconField from "./IconField";
import { createMenuItemFormSchema, toFormValues, toMenuItemFields } from "./menuItemValues";
import TranslatedFields from "./TranslatedFields";

/** Without `menuItemId` it adds an item. */
const MenuItemEditor = ({ title, menuItemId, menuItems }) => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { formatMoneyInput } = useFormatters();
  const saveAction = useServerAction(saveMenuItem);
  const menuItem = menuItems.find(({ id }) => id === menuItemId);
  const form = useSchemaForm(
    createMenuItemFormSchema(i18n.language),
    toFormValues({ menuItem, menuItems, formatMoneyInput }),
  );
  const { field: available } = useController({ control: form.control, name: "available" });
  const { isDirty, dirtyFields } = form.formState;
  const guard = useDiscardGuard(isDirty);

  const submitForm = form.handleSubmit(async (values) => {
    const fields = toMenuItemFields(values, { menuItem, menuItems });
    // The bar may have marked the item sold out since the form opened.
    if (menuItem && !dirtyFields.available) {
      fields.available = menuItem.available;
    }
    if ((await saveAction.run({ menuItemId, ...fields })).isSuccess) {
      presentToast({ message: t("club.itemSaved") });
      guard.allowLeaving();
      navigation.goBack();
    }
  });

  return (
    <EditorScreen
      title={title}
      guard={guard}
      error={saveAction.errorMessage}
      submitLabel={t("common.save")}
      isBusy={saveAction.isPending}
      isSubmitDisabled={Boolean(menuItem) && !isDirty}
      onSubmit={submitForm}
    >
      <View>
        <SectionHeader variant="overline" title={t("club.itemName")} />
        <TranslatedFields form={form} fieldName="name" label={t("club.itemName")} />
        <AppText variant="small" color="textMuted" style={styles.hint}>
          {t("club.itemNameHint")}
        </AppText>
      </View>
      <View>
        <SectionHeader variant="overline" title={t("club.price")} />
        <MoneyField
          form={form}
          name="price"
          aria-label={t("club.price")}
          hint={menuItem && t("club.priceHint")}
        />
      </View>
      <Surface isList>
        <ToggleRow
          label={t("club.available")}
          hint={t("club.availableHint")}
          value={available.value}
          onChange={available.onChange}
        />
      </Surface>
      <CategoryField form={form} menuItems={menuItems} />
      <IconField form={form} />
    </EditorScreen>
  );
};

export default MenuItemEditor;

const styles = StyleSheet.create({
  hint: { marginTop: spacing.sm },
});
