/** Keyed by the issue messages of the domain's schemas. */
const CAUSES = {
  required: () => "must not be empty",
  tooLong: ({ requirement }) => `must have a length of at most ${requirement}`,
  tooSmall: ({ requirement }) => `must be at least ${requirement}`,
  tooLarge: ({ requirement }) => `must be at most ${requirement}`,
  // A limit on money is in qəpik, while the file is in manat.
  amountTooLarge: ({ requirement }) => `must be at most ${requirement / 100}`,
  notAnInteger: () => "must be an integer",
  tooManyDecimals: () => "must have at most two decimals",
  invalidId: () => "must consist of ASCII letters, digits, - and _",
  invalidDate: () => "must be a date such as 2027-01-16",
  invalidPhone: () => "must be a valid phone number",
  invalidAmount: () => 'must be manat with at most two decimals, such as 1200, 12.5 or "12,50"',
  invalidOpeningHours: () => "must end the night by 12:00, when the business date rolls over",
};

const TYPE_ISSUES = ["string", "boolean", "array", "strict_object", "picklist"];

/** Returns a location such as `halls[0] (main).tables[3] (T4)`. */
export const formatLocation = (path) =>
  path
    .map(({ key, value }) => {
      if (typeof key === "string") {
        return `.${key}`;
      }
      const name = value?.id ?? value?.name;
      return name ? `[${key}] (${name})` : `[${key}]`;
    })
    .join("")
    .slice(1);

const describeCause = (issue) => {
  const isTypeIssue = TYPE_ISSUES.includes(issue.type) && issue.message !== "invalidPhone";
  const describe = isTypeIssue ? undefined : CAUSES[issue.message];
  return describe?.(issue) ?? `must be ${issue.expected}`;
};

/** Returns one line with the location, the cause and the value of a valibot issue. */
export const describeIssue = (issue) => {
  if (!issue.path) {
    return `The top level must be an object, received ${issue.received}`;
  }
  const location = formatLocation(issue.path);
  const { value, origin } = issue.path.at(-1);
  if (origin === "key") {
    return `${location}: ${issue.expected === "never" ? "unknown key" : "required key is missing"}`;
  }
  return `${location}: ${describeCause(issue)}, received ${JSON.stringify(value)}`;
};
