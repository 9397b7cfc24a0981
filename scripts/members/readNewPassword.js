import { text } from "node:stream/consumers";
import promptPassword from "@inquirer/password";
import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
} from "@khazri/domain/memberSchemas";
import * as v from "valibot";
import { OperatorError } from "../support/operatorError.js";

const LENGTH_RULE = `The password must have ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`;

const promptPasswordTwice = async () => {
  try {
    const password = await promptPassword({
      message: "New password:",
      mask: true,
      validate: (input) => v.is(newPasswordSchema, input) || LENGTH_RULE,
    });
    if ((await promptPassword({ message: "Repeat it:", mask: true })) !== password) {
      throw new OperatorError("The two passwords differ. Nothing was written.");
    }
    return password;
  } catch (error) {
    throw error.name === "ExitPromptError" ? new OperatorError("Cancelled.") : error;
  }
};

const readFirstLine = async () => {
  const [password] = (await text(process.stdin)).split(/\r?\n/);
  if (!v.is(newPasswordSchema, password)) {
    throw new OperatorError(LENGTH_RULE);
  }
  return password;
};

/** Prompts on a terminal, or reads a pipe. An argument would stay in the shell's history. */
export const readNewPassword = () =>
  process.stdin.isTTY ? promptPasswordTwice() : readFirstLine();
