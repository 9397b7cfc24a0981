import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";
import * as v from "valibot";
import {
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
  passwordSchema,
} from "@khazri/domain/memberSchemas";
import spacing from "@assets/spacing";
import useConnection from "@hooks/useConnection";
import useSchemaForm from "@hooks/useSchemaForm";
import useServerAction from "@hooks/useServerAction";
import { changePassword } from "@redux/thunks/sessionThunks";
import BottomBar from "./BottomBar";
import Button from "./Button";
import FormTextField from "./FormTextField";
import Notice from "./Notice";
import OfflineNotice from "./OfflineNotice";
import Screen from "./Screen";

const createFormSchema = (asksCurrentPassword) =>
  v.pipe(
    v.object({
      ...(asksCurrentPassword && { currentPassword: passwordSchema }),
      newPassword: newPasswordSchema,
      repeatedPassword: v.string(),
    }),
    v.forward(
      v.check((values) => values.newPassword === values.repeatedPassword, "passwordMismatch"),
      ["repeatedPassword"],
    ),
  );

const EMPTY_FORM = { currentPassword: "", newPassword: "", repeatedPassword: "" };

/** The form of both the forced and the voluntary password change; `children` introduce it. */
const PasswordChangeScreen = ({ header, asksCurrentPassword, onChanged, children }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isOffline } = useConnection();
  const form = useSchemaForm(createFormSchema(asksCurrentPassword), EMPTY_FORM);
  const changeAction = useServerAction((request) => dispatch(changePassword(request)));

  const submitForm = form.handleSubmit(async ({ currentPassword, newPassword }) => {
    const { isSuccess } = await changeAction.run({ currentPassword, newPassword });
    if (isSuccess) {
      onChanged?.();
    }
  });

  const fieldProps = { form, icon: Lock, isSecure: true, onChange: changeAction.clearError };

  return (
    <Screen
      glow
      header={header}
      contentStyle={styles.content}
      footer={
        <BottomBar>
          <OfflineNotice />
          {changeAction.error && <Notice tone="danger" message={changeAction.errorMessage} />}
          <Button
            label={t("auth.savePassword")}
            isDisabled={isOffline}
            isBusy={changeAction.isPending}
            onPress={submitForm}
          />
        </BottomBar>
      }
    >
      {children}
      {asksCurrentPassword && (
        <FormTextField
          {...fieldProps}
          name="currentPassword"
          label={t("auth.currentPassword")}
          autoComplete="current-password"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus("newPassword")}
        />
      )}
      <FormTextField
        {...fieldProps}
        name="newPassword"
        label={t("auth.newPassword")}
        hint={t("validation.passwordTooShort", { limit: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("repeatedPassword")}
      />
      <FormTextField
        {...fieldProps}
        name="repeatedPassword"
        label={t("auth.repeatedPassword")}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
};

export default PasswordChangeScreen;

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.sm },
});
