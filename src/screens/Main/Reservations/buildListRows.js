/**
 * Returns the rows of a list of sorted reservations, with a header row before each month and
 * before the business date `tonight`.
 *
 * @returns {({ type: "header", key: string, title: string }
 *   | { type: "reservation", key: string, reservation: object })[]}
 */
const buildListRows = (reservations, { tonight, tonightTitle, getNightParts }) => {
  const formatTitle = (businessDate) => {
    const { monthLong, year } = getNightParts(businessDate);
    return businessDate === tonight ? tonightTitle : `${monthLong} ${year}`;
  };
  const titles = reservations.map(({ businessDate }) => formatTitle(businessDate));

  return reservations.flatMap((reservation, index) => {
    const row = { type: "reservation", key: reservation.id, reservation };
    const header = { type: "header", key: `header-${reservation.id}`, title: titles[index] };
    return titles[index] === titles[index - 1] ? [row] : [header, row];
  });
};

export default buildListRows;
