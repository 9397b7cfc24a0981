const padNumbers = (label) => label.replace(/\d+/g, (digits) => digits.padStart(6, "0"));

/** Orders table labels by their numbers, so that T9 sorts before T10. */
const compareLabels = (firstLabel, secondLabel) =>
  padNumbers(firstLabel) < padNumbers(secondLabel) ? -1 : 1;

export default compareLabels;
