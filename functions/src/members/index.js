export { createMember } from "./createMember.js";
export { findMemberByCard } from "./findMemberByCard.js";
export { resetMemberPassword, setMemberDisabled, setMemberRole } from "./memberAccess.js";
export { updateMember } from "./updateMember.js";
