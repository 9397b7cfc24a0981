import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import useFormatters from "./useFormatters";

/** The limits of these issues are in qəpik. */
const AMOUNT_MESSAGES = ["amountTooSmall", "amountTooLarge"];

/**
 * react-hook-form over a flat valibot `schema`. `handleSubmit` receives the schema's output, and
 * each issue's message is translated as a key of `validation`.
 */
const useSchemaForm = (schema, defaultValues) => {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();

  const translateIssue = ({ message, requirement }) =>
    t(`validation.${message}`, {
      limit: AMOUNT_MESSAGES.includes(message) ? formatPrice(requirement) : requirement,
    });

  const validateValues = (values) => {
    const { success, output, issues } = v.safeParse(schema, values, { abortPipeEarly: true });
    if (success) {
      return { values: output, errors: {} };
    }
    const errors = issues.map((issue) => [
      v.getDotPath(issue),
      { type: issue.type, message: translateIssue(issue) },
    ]);
    return { values: {}, errors: Object.fromEntries(errors) };
  };

  return useForm({ defaultValues, resolver: validateValues });
};

export default useSchemaForm;
