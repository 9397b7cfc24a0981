import { readFile } from "node:fs/promises";
import { OperatorError } from "./operatorError.js";

/** Resolves with the bytes of the file at `filePath`. */
export const readInputFile = (filePath) =>
  readFile(filePath).catch((error) => {
    throw new OperatorError(`Cannot read ${filePath}: ${error.message}`);
  });
