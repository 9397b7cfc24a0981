import { useEffect } from "react";
import * as v from "valibot";
import { createMoneyInputSchema } from "@khazri/domain/money";
import { calculateTotals } from "@khazri/domain/totals";
import useFormatters from "@hooks/useFormatters";
import useSchemaForm from "@hooks/useSchemaForm";

/** The form of DiscountFields. It starts from `bill.discount` and accepts at most the total. */
const useDiscountForm = (bill) => {
  const { formatMoneyInput } = useFormatters();
  const undiscountedTotal = calculateTotals({ ...bill, discount: 0 }).total;
  const savedText = bill.discount > 0 ? formatMoneyInput(bill.discount) : "";
  const form = useSchemaForm(
    v.object({ discount: createMoneyInputSchema({ maximum: undiscountedTotal }) }),
    { discount: savedText },
  );

  useEffect(() => form.reset({ discount: savedText }), [form, savedText]);

  return form;
};

export default useDiscountForm;
