import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { selectIsManager } from "@redux/selectors";
import BillControls from "../parts/BillControls";
import DraftReceipt from "../parts/DraftReceipt";
import ReserveBar from "../parts/ReserveBar";
import StepFrame from "../parts/StepFrame";

const ConfirmStep = () => {
  const { t } = useTranslation();
  const isManager = useSelector(selectIsManager);

  return (
    <StepFrame title={t("wizard.confirm.title")} footer={<ReserveBar />}>
      <DraftReceipt>{isManager && <BillControls />}</DraftReceipt>
    </StepFrame>
  );
};

export default ConfirmStep;
