import { render } from "@testing-library/react-native";
import { Profiler } from "react";

const reportRawText = (node, parentType) => {
  if (typeof node !== "string") {
    node?.children?.forEach((child) => reportRawText(child, node.type));
  } else if (parentType !== "Text") {
    console.error(`The string "${node}" is a child of ${parentType}, not of Text.`);
  }
};

/**
 * `render` that logs an error for a string outside Text after every commit, as a phone does.
 * Testing Library's own option for this throws on a tree that updates while it mounts.
 */
export const renderWithTextCheck = (element) => {
  let view = null;
  const checkText = () => [view?.toJSON()].flat().forEach((node) => reportRawText(node, "root"));
  view = render(
    <Profiler id="textCheck" onRender={checkText}>
      {element}
    </Profiler>,
  );
  checkText();
};
