import { act, renderHook } from "@testing-library/react-native";
import { Provider } from "react-redux";
import { createResourceAction, createTestStore } from "@tests/app/support/createTestStore";
import usePagedResource from "./usePagedResource";

const buildRows = (rowCount) =>
  Array.from({ length: rowCount }, (_, index) => ({ id: `${index}` }));

const renderList = (rowCount) => {
  const store = createTestStore({ resources: { transactions: buildRows(rowCount) } });
  const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
  return { store, ...renderHook(() => usePagedResource("transactions"), { wrapper }) };
};

test("has no more rows after a short page", () => {
  expect(renderList(19).result.current.hasMore).toBe(false);
});

test("keeps the loaded rows while the next page loads", () => {
  const { result } = renderList(20);
  act(() => result.current.loadMore());
  expect(result.current).toMatchObject({ data: buildRows(20), nextPageStatus: "loading" });
});

test("shows the longer list once it arrives", () => {
  const { result, store } = renderList(20);
  act(() => result.current.loadMore());
  act(() => store.dispatch(createResourceAction('transactions{"limit":40}', buildRows(33))));
  expect(result.current).toMatchObject({ data: buildRows(33), hasMore: false });
});
