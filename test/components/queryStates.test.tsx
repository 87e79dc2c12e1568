import { QueryClient, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { screen } from "@testing-library/react-native";
import type { ReactNode } from "react";

import { QueryStatus } from "../../src/components/QueryStatus";
import { RefetchErrorNotice } from "../../src/components/RefetchErrorNotice";
import { ApiError } from "../../src/core/api/ApiError";
import { runAndRender } from "../support/renderOnDevice";
import { flushUpdates, pressControl } from "../support/setupActions";
import { renderThemed } from "./renderThemed";

type RenderState = (query: UseQueryResult<unknown>) => ReactNode;

function renderStatus(query: UseQueryResult<unknown>) {
  return <QueryStatus query={query} />;
}

function renderNotice(query: UseQueryResult<unknown>) {
  return <RefetchErrorNotice query={query} message="Not up to date" />;
}

/** The query's first request fails, and every later one stays pending. */
async function renderFailedQuery(renderState: RenderState, initialData?: string) {
  const client = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity } },
  });
  const queryFn = jest
    .fn(() => new Promise<string>(() => undefined))
    .mockRejectedValueOnce(new ApiError("networkError", "offline"));

  function QueryState({ queryId }: { queryId: string }) {
    return renderState(useQuery({ queryKey: [queryId], queryFn, initialData }, client));
  }

  await renderThemed(<QueryState queryId="first" />);
  await flushUpdates();
  return {
    startPoll: () =>
      runAndRender(() => {
        client.refetchQueries();
      }),
    changeQueryKey: () => screen.rerender(<QueryState queryId="second" />),
  };
}

describe.each([
  { name: "QueryStatus", renderState: renderStatus, initialData: undefined },
  { name: "RefetchErrorNotice", renderState: renderNotice, initialData: "cached" },
])("$name", ({ renderState, initialData }) => {
  it("keeps an idle retry button during a poll", async () => {
    const { startPoll } = await renderFailedQuery(renderState, initialData);

    await startPoll();
    await flushUpdates();

    expect(screen.getByRole("button", { name: "Try again" })).not.toBeBusy();
  });

  it("marks the button as busy during a retry", async () => {
    await renderFailedQuery(renderState, initialData);

    await pressControl("Try again");

    expect(screen.getByRole("button", { name: "Try again" })).toBeBusy();
  });
});

it("does not show one query's error while another query loads", async () => {
  const { changeQueryKey } = await renderFailedQuery(renderStatus);

  await changeQueryKey();

  expect(screen.getByRole("progressbar")).toBeOnTheScreen();
});
