import * as v from "valibot";
import { OperatorError } from "../support/operatorError.js";
import { clubFileSchema } from "./clubFileSchema.js";
import { describeIssue } from "./describeIssue.js";
import { findConsistencyProblems } from "./findConsistencyProblems.js";

const createInvalidFileError = (problems) =>
  new OperatorError("The club file is invalid. Nothing was written.", problems);

const parseJson = (bytes) => {
  try {
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch (error) {
    throw createInvalidFileError([`It must be JSON in UTF-8: ${error.message}`]);
  }
};

/** Returns the club with money in qəpik, or throws an OperatorError that lists the problems. */
export const parseClubFile = (bytes) => {
  const result = v.safeParse(clubFileSchema, parseJson(bytes), { abortPipeEarly: true });
  const problems = result.success
    ? findConsistencyProblems(result.output)
    : result.issues.map(describeIssue);
  if (problems.length > 0) {
    throw createInvalidFileError(problems);
  }
  return result.output;
};
