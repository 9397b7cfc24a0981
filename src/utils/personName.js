const splitName = (displayName) => displayName.trim().split(/\s+/);

export const getFirstName = (displayName) => splitName(displayName)[0];

/** "Leyla Məmmədova" becomes "Leyla M." */
export const abbreviateName = (displayName) => {
  const [firstName, ...otherNames] = splitName(displayName);
  const lastName = otherNames.pop();
  return lastName ? `${firstName} ${lastName[0]}.` : firstName;
};
