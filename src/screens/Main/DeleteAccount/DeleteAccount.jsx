import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";
import * as v from "valibot";
import { passwordSchema } from "@khazri/domain/memberSchemas";
import spacing from "@assets/spacing";
import AppText from "@components/AppText";
import BottomBar from "@components/BottomBar";
import Button from "@components/Button";
import ConfirmSheet from "@components/ConfirmSheet";
import FormTextField from "@components/FormTextField";
import ListSkeleton from "@components/ListSkeleton";
import OfflineNotice from "@components/OfflineNotice";
import ResourceView from "@components/ResourceView";
import Screen from "@components/Screen";
import ScreenHeader from "@components/ScreenHeader";
import useConnection from "@hooks/useConnection";
import useDeferredSheetAction from "@hooks/useDeferredSheetAction";
import useResource from "@hooks/useResource";
import useSchemaForm from "@hooks/useSchemaForm";
import useServerAction from "@hooks/useServerAction";
import { deleteAccount } from "@redux/thunks/sessionThunks";
import { presentToast } from "@utils/toast";
import DeletionEffects from "./DeletionEffects";

const formSchema = v.object({ password: passwordSchema });

const DeleteAccount = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isOffline } = useConnection();
  const resources = [useResource("memberCards"), useResource("activeReservations")];
  const form = useSchemaForm(formSchema, { password: "" });
  const deleteAction = useServerAction((request) => dispatch(deleteAccount(request)));
  const confirmationSheet = useDeferredSheetAction();

  const requestConfirmation = form.handleSubmit(confirmationSheet.open);

  const submitDeletion = async () => {
    const { isSuccess } = await deleteAction.run(form.getValues());
    if (isSuccess) {
      presentToast({ message: t("profile.accountDeleted") });
    }
  };

  return (
    <Screen
      header={<ScreenHeader title={t("profile.deleteAccount")} />}
      contentStyle={styles.content}
      footer={
        <BottomBar>
          <OfflineNotice />
          <Button
            variant="danger"
            label={t("profile.deleteMyAccount")}
            isDisabled={isOffline || resources.some(({ status }) => status !== "ready")}
            isBusy={deleteAction.isPending}
            onPress={requestConfirmation}
          />
        </BottomBar>
      }
    >
      <AppText role="heading" variant="title">
        {t("profile.deleteTitle")}
      </AppText>
      <ResourceView resources={resources} isCompact skeleton={<ListSkeleton rowCount={3} />}>
        {(memberCards, reservations) => (
          <DeletionEffects memberCards={memberCards} reservations={reservations} />
        )}
      </ResourceView>
      <FormTextField
        form={form}
        name="password"
        label={t("auth.password")}
        icon={Lock}
        isSecure
        error={deleteAction.errorMessage}
        autoComplete="current-password"
        onChange={deleteAction.clearError}
      />
      <ConfirmSheet
        {...confirmationSheet.sheetProps}
        isDestructive
        title={t("profile.confirmDeleteTitle")}
        message={t("profile.confirmDeleteMessage")}
        confirmLabel={t("profile.confirmDelete")}
        onConfirm={() => confirmationSheet.closeAndRun(submitDeletion)}
      />
    </Screen>
  );
};

export default DeleteAccount;

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.sm },
});
