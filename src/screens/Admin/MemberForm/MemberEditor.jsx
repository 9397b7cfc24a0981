import { useNavigation } from "@react-navigation/native";
import AtSign from "lucide-react-native/icons/at-sign";
import Phone from "lucide-react-native/icons/phone";
import UserRound from "lucide-react-native/icons/user-round";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { memberSchema } from "@khazri/domain/memberSchemas";
import { formatPhone } from "@khazri/domain/phone";
import EditorScreen from "@components/admin/EditorScreen";
import Avatar from "@components/Avatar";
import FormTextField from "@components/FormTextField";
import IconDisc from "@components/IconDisc";
import Notice from "@components/Notice";
import useDiscardGuard from "@hooks/useDiscardGuard";
import useSchemaForm from "@hooks/useSchemaForm";
import useServerAction from "@hooks/useServerAction";
import routeNames from "@navigation/routeNames";

const AVATAR_SIZE = 88;

const NamePreview = ({ form }) => {
  const displayName = useWatch({ control: form.control, name: "displayName" });
  return (
    <View aria-hidden style={styles.preview}>
      {displayName.trim() ? (
        <Avatar name={displayName} size={AVATAR_SIZE} />
      ) : (
        <IconDisc icon={UserRound} size={AVATAR_SIZE} />
      )}
    </View>
  );
};

/** `saveMember` is a service function. `onSaved` receives the submitted fields with its response. */
const MemberEditor = ({ title, submitLabel, member, saveMember, onSaved, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveAction = useServerAction(saveMember);
  const form = useSchemaForm(memberSchema, {
    displayName: member?.displayName ?? "",
    phone: member?.phone ? formatPhone(member.phone) : "",
    username: member?.username ?? "",
  });
  const guard = useDiscardGuard(form.formState.isDirty);

  // `phoneTaken` and `usernameTaken` name the field and the member who holds its value.
  const { fieldPath, userId: holderId } = saveAction.error?.data ?? {};
  const isLoginTaken = Boolean(fieldPath && holderId);
  const getFieldProps = (name) => ({
    form,
    name,
    autoCorrect: false,
    error: isLoginTaken && fieldPath === name ? saveAction.errorMessage : undefined,
    onChange: saveAction.clearError,
  });

  const submitForm = form.handleSubmit(async (fields) => {
    const { isSuccess, response } = await saveAction.run({
      ...fields,
      ...(member && { userId: member.id }),
    });
    if (isSuccess) {
      guard.allowLeaving();
      onSaved({ ...fields, ...response });
    }
  });

  return (
    <EditorScreen
      title={title}
      guard={guard}
      error={isLoginTaken ? undefined : saveAction.errorMessage}
      submitLabel={submitLabel}
      isBusy={saveAction.isPending}
      onSubmit={submitForm}
    >
      <NamePreview form={form} />
      <FormTextField
        {...getFieldProps("displayName")}
        label={t("members.fullName")}
        icon={UserRound}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("phone")}
      />
      <FormTextField
        {...getFieldProps("phone")}
        label={t("members.phone")}
        icon={Phone}
        inputMode="tel"
        placeholder="050 123 45 67"
      />
      <FormTextField
        {...getFieldProps("username")}
        label={t("members.username")}
        hint={t("members.usernameHint")}
        icon={AtSign}
        autoCapitalize="none"
        enterKeyHint="done"
      />
      {isLoginTaken ? (
        <Notice
          isBoxed
          message={t("members.loginTaken")}
          actionLabel={t("members.openMember")}
          onAction={() => navigation.push(routeNames.memberDetail, { userId: holderId })}
        />
      ) : (
        children
      )}
    </EditorScreen>
  );
};

export default MemberEditor;

const styles = StyleSheet.create({
  preview: { alignItems: "center" },
});
