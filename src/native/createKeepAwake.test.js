import { activateKeepAwake, deactivateKeepAwake } from "@sayem314/react-native-keep-awake";
import createKeepAwake from "./createKeepAwake";

beforeEach(jest.clearAllMocks);

test("lets the display sleep after the release", () => {
  createKeepAwake().activate()();

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test("keeps the display on for a second screen, however often the first releases", () => {
  const keepAwake = createKeepAwake();
  const releaseFirst = keepAwake.activate();
  keepAwake.activate();

  releaseFirst();
  releaseFirst();

  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});
