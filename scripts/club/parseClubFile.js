import { isUtf8 } from "node:buffer";
import * as v from "valibot";
import { OperatorError } from "../support/operatorError.js";
import { clubFileSchema } from "./clubFileSchema.js";
import { describeIssue } from "./describeIssue.js";
import { findConsistencyProblems } from "./findConsistencyProblems.js";

const createInvalidFileError = (problems) =>
  new OperatorError("The club file is invalid. Nothing was written.", problems);

/** V8 reports a character offset, or quotes several lines of the text. */
const describeSyntaxError = (error, text) =>
  error.message
    .replace(
      /position (\d+).*/,
      (_, offset) => `line ${text.slice(0, Number(offset)).split("\n").length}`,
    )
    .replace(/\s+/g, " ");

const parseJson = (bytes) => {
  if (!isUtf8(bytes)) {
    throw createInvalidFileError(["It is not encoded in UTF-8."]);
  }
  const text = new TextDecoder().decode(bytes);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw createInvalidFileError([`It is not JSON: ${describeSyntaxError(error, text)}`]);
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
