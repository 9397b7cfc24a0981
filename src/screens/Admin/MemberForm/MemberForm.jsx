import { useState } from "react";
import { useTranslation } from "react-i18next";
import { createMember, updateMember } from "@api/services/memberService";
import FormSkeleton from "@components/admin/FormSkeleton";
import ManagerGate from "@components/admin/ManagerGate";
import MemberNotFound from "@components/member/MemberNotFound";
import Notice from "@components/Notice";
import Screen from "@components/Screen";
import ScreenHeader from "@components/ScreenHeader";
import useResource from "@hooks/useResource";
import { presentToast } from "@utils/toast";
import MemberCreated from "./MemberCreated";
import MemberEditor from "./MemberEditor";

const NewMemberForm = () => {
  const { t } = useTranslation();
  const [createdMember, setCreatedMember] = useState(null);

  if (createdMember) {
    return <MemberCreated member={createdMember} />;
  }
  return (
    <MemberEditor
      title={t("members.newMember")}
      submitLabel={t("members.create")}
      saveMember={createMember}
      onSaved={setCreatedMember}
    >
      <Notice isBoxed message={t("members.createHint")} />
    </MemberEditor>
  );
};

const ExistingMemberForm = ({ userId, onClose }) => {
  const { t } = useTranslation();
  const memberResource = useResource("profile", { userId });
  const title = t("members.editDetails");

  const handleSaved = () => {
    presentToast({ message: t("members.detailsSaved") });
    onClose();
  };

  return (
    <ManagerGate
      title={title}
      resources={[memberResource]}
      skeleton={<FormSkeleton fieldCount={3} />}
    >
      {(member) =>
        member ? (
          <MemberEditor
            title={title}
            submitLabel={t("common.save")}
            member={member}
            saveMember={updateMember}
            onSaved={handleSaved}
          />
        ) : (
          <Screen header={<ScreenHeader title={title} />}>
            <MemberNotFound />
          </Screen>
        )
      }
    </ManagerGate>
  );
};

const MemberForm = ({ navigation, route: { params } }) =>
  params?.userId ? (
    <ExistingMemberForm userId={params.userId} onClose={navigation.goBack} />
  ) : (
    <NewMemberForm />
  );

export default MemberForm;
