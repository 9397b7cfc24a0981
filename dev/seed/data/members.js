/** Columns: id (also the username), display name, phone, further fields. */
const MEMBER_ROWS = [
  ["leyla", "Leyla Məmmədova", "+994501234567", { hasPhoto: true }],
  ["ilqar", "İlqar Qasımov", "+994552345678", { hasPhoto: true }],
  ["anna", "Анна Каримова", "+994703456789"],
  ["newcomer", "Fidan Hüseynli", "+994514567890", { mustChangePassword: true }],
  ["manager", "Səbinə Rəhimova", "+994502010101", { role: "admin", hasPhoto: true }],
  ["door", "Rauf Cəfərov", "+994502010202", { role: "admin", isRestricted: true, hasPhoto: true }],
  ["root", "Administrator", null, { role: "admin" }],
  ["nigar", "Nigar Əliyeva", "+994503182244", { hasPhoto: true }],
  ["murad", "Murad Həsənov", "+994556407712", { hasPhoto: true }],
  ["aysel", "Aysel Quliyeva", "+994707251930", { hasPhoto: true }],
  ["timur", "Тимур Ахундов", "+994518836051", { hasPhoto: true }],
  ["elvin", "Elvin Babayev", "+994774920318"],
  ["gunel", "Günel Şirinova", "+994505714486"],
  ["orxan", "Orxan İsmayılov", "+994553069527"],
  ["lala", "Lalə Nəcəfova", "+994992741163"],
  ["farid", "Fərid Süleymanlı", "+994102385940"],
  ["katya", "Екатерина Воронцова", "+994706618275"],
  ["james", "James Whitfield", "+994512907734"],
  ["sevinc", "Sevinc Abbasova", "+994508452609"],
  ["tural", "Tural Kərimli", "+994559173382"],
  ["zahra", "Zəhra Mirzəyeva-Ağabəyova", "+994773568021"],
  ["kamran", "Kamran Vəliyev", "+994504296158"],
  ["emin", "Emin Sadıqov", "+994557830496", { disabled: true }],
];

export const MEMBERS = MEMBER_ROWS.map(([id, displayName, phone, fields]) => ({
  id,
  username: id,
  displayName,
  phone,
  ...fields,
}));

/** Active members with no test login. They own the bookings that fill the map. */
export const REGULAR_IDS = MEMBERS.slice(MEMBERS.findIndex(({ id }) => id === "nigar"))
  .filter(({ disabled }) => !disabled)
  .map(({ id }) => id);
