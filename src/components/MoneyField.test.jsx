import { render, screen, userEvent } from "@testing-library/react-native";
import * as v from "valibot";
import { createMoneyInputSchema } from "@khazri/domain/money";
import useSchemaForm from "@hooks/useSchemaForm";
import Button from "./Button";
import MoneyField from "./MoneyField";

const schema = v.object({ amount: createMoneyInputSchema({ minimum: 1, maximum: 5000 }) });

const AmountForm = ({ onSubmit }) => {
  const form = useSchemaForm(schema, { amount: "" });
  return (
    <>
      <MoneyField form={form} name="amount" label="Amount" />
      <Button label="Save" onPress={form.handleSubmit((values) => onSubmit(values))} />
    </>
  );
};

const submitAmount = async (text) => {
  const onSubmit = jest.fn();
  render(<AmountForm onSubmit={onSubmit} />);
  await userEvent.paste(screen.getByLabelText("Amount"), text);
  await userEvent.press(screen.getByRole("button", { name: "Save" }));
  return onSubmit;
};

test.each(["12,50", "12.50"])("submits %s as 1250 qəpik", async (text) => {
  expect(await submitAmount(text)).toHaveBeenCalledWith({ amount: 1250 });
});

test("states an exceeded limit in manat", async () => {
  await submitAmount("50.01");
  expect(screen.getByRole("alert")).toHaveTextContent("At most 50 ₼.");
});

test("refuses an ambiguous amount", async () => {
  await submitAmount("1.234");
  expect(screen.getByRole("alert")).toHaveTextContent("Enter an amount like 12.50");
});
