import Lock from "lucide-react-native/icons/lock";
import UserRound from "lucide-react-native/icons/user-round";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { loginSchema } from "@khazri/domain/memberSchemas";
import spacing from "@assets/spacing";
import Button from "@components/Button";
import FormTextField from "@components/FormTextField";
import ToggleRow from "@components/ToggleRow";
import useSchemaForm from "@hooks/useSchemaForm";
import useServerAction from "@hooks/useServerAction";
import { signIn } from "@redux/thunks/sessionThunks";

const LoginForm = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const lastRememberMe = useSelector((state) => state.device.rememberMe);
  const [rememberMe, setRememberMe] = useState(lastRememberMe);
  const form = useSchemaForm(loginSchema, { loginIdentifier: "", password: "" });
  const signInAction = useServerAction((request) => dispatch(signIn(request)));

  const submitForm = form.handleSubmit((values) => signInAction.run({ ...values, rememberMe }));

  return (
    <View style={styles.form}>
      <FormTextField
        form={form}
        name="loginIdentifier"
        label={t("auth.loginIdentifier")}
        icon={UserRound}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        enterKeyHint="next"
        onChange={signInAction.clearError}
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormTextField
        form={form}
        name="password"
        label={t("auth.password")}
        icon={Lock}
        isSecure
        error={signInAction.errorMessage}
        autoComplete="current-password"
        enterKeyHint="go"
        onChange={signInAction.clearError}
        onSubmitEditing={submitForm}
      />
      <ToggleRow label={t("auth.rememberMe")} value={rememberMe} onChange={setRememberMe} />
      <Button label={t("auth.signIn")} isBusy={signInAction.isPending} onPress={submitForm} />
    </View>
  );
};

export default LoginForm;

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
