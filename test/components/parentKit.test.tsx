import { fireEvent, screen, userEvent, within } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { Text } from "react-native-paper";

import { Button } from "../../src/components/Button";
import { Card } from "../../src/components/Card";
import { ConfirmDialog } from "../../src/components/ConfirmDialog";
import { Hero } from "../../src/components/Hero";
import { ListGroup } from "../../src/components/ListGroup";
import { ListRow } from "../../src/components/ListRow";
import { Notice } from "../../src/components/Notice";
import { Page } from "../../src/components/Page";
import { SnackbarHost, useShowSnackbar } from "../../src/components/SnackbarHost";
import { EmptyState, ErrorState, LoadingState } from "../../src/components/StatusViews";
import { renderThemed, setWindowSize } from "./renderThemed";

function pressButton(name: string | RegExp) {
  return userEvent.press(screen.getByRole("button", { name }));
}

describe("Button", () => {
  it.each([{ isLoading: true }, { isDisabled: true }])("ignores a press with %j", async (props) => {
    const onPress = jest.fn();
    await renderThemed(<Button label="Save" onPress={onPress} {...props} />);

    await pressButton("Save");

    expect(onPress).not.toHaveBeenCalled();
  });

  it("does not truncate its label", async () => {
    await renderThemed(<Button label="Save" icon="check" onPress={jest.fn()} />);

    expect(screen.getByText("Save")).not.toHaveProp("numberOfLines");
  });
});

describe("Page", () => {
  it.each([
    ["a title", { title: "Schedule" }],
    ["a hero", { hero: <Hero title="Schedule" message="Choose a rhythm." /> }],
  ])("goes back from a page with %s", async (_description, props) => {
    const onBack = jest.fn();
    await renderThemed(<Page {...props} onBack={onBack} footer={<Text>Footer</Text>} />);

    await pressButton("Back");

    expect(screen.getByRole("heading", { name: "Schedule" })).toBeOnTheScreen();
    expect(onBack).toHaveBeenCalledTimes(1);
  });

  it.each([
    [1, "row"],
    [2, "column"],
  ] as const)("at a font scale of %d lays a tablet's columns out as a %s", async (scale, flow) => {
    await setWindowSize(1180, 820, scale);

    await renderThemed(<Page secondaryColumn={<Text>Second</Text>} />, { isDark: true });

    expect(screen.getByText("Second").parent?.parent).toHaveStyle({ flexDirection: flow });
  });

  it.each([
    [1, 0],
    [2, 1],
  ])(
    "at a font scale of %d has %d footers in a small phone's scroll view",
    async (scale, count) => {
      await setWindowSize(360, 640, scale);

      await renderThemed(<Page footer={<Text>Footer</Text>} />);

      const [scrollView] = screen.container.queryAll(({ type }) => type === "RCTScrollView");
      expect(within(scrollView!).queryAllByText("Footer")).toHaveLength(count);
    },
  );
});

it("makes only a list row with onPress a button", async () => {
  const onPress = jest.fn();
  await renderThemed(
    <ListGroup title="Account">
      <ListRow title="Version" description="1.0" />
      <ListRow title="Delete" icon="delete" tone="error" onPress={onPress} />
    </ListGroup>,
  );

  await userEvent.press(screen.getByRole("button"));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it("names a card with a heading", async () => {
  await renderThemed(<Card title="Bedtime" tone="bedtime" />);

  expect(screen.getByRole("heading", { name: "Bedtime" })).toHaveStyle({ color: "#D5D6F5" });
});

it("reserves twice the width for a card's title at 200% text", async () => {
  await setWindowSize(360, 640, 2);

  await renderThemed(<Card title="Bedtime" action={<Text>Edit</Text>} />);

  expect(screen.getByRole("heading").parent).toHaveStyle({ flexBasis: 208 });
});

it("announces an error notice", async () => {
  const action = { label: "Try again", onPress: jest.fn() };

  await renderThemed(<Notice tone="error" title="Offline" message="Not saved." action={action} />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Not saved.");
});

describe("status views", () => {
  it("names the loading state", async () => {
    await renderThemed(<LoadingState label="Connecting" />);

    expect(screen.getByRole("progressbar", { name: "Connecting" })).toBeOnTheScreen();
  });

  it("shows the empty state's title", async () => {
    await renderThemed(<EmptyState icon="email" title="No invites" />);

    expect(screen.getByRole("heading", { name: "No invites" })).toBeOnTheScreen();
  });

  it("retries from the error state", async () => {
    const onRetry = jest.fn();
    await renderThemed(<ErrorState message="No connection." onRetry={onRetry} />);

    await pressButton("Try again");

    expect(onRetry).toHaveBeenCalledTimes(1);
  });
});

describe("ConfirmDialog", () => {
  function createProps() {
    return { title: "Remove?", confirmLabel: "Remove", onConfirm: jest.fn(), onCancel: jest.fn() };
  }

  it.each([
    ["Remove", "onConfirm"],
    ["Cancel", "onCancel"],
  ] as const)("answers %s with %s", async (buttonName, callbackName) => {
    const props = createProps();
    await renderThemed(<ConfirmDialog {...props} isVisible isDestructive message="It is final." />);

    await pressButton(buttonName);

    expect(props[callbackName]).toHaveBeenCalledTimes(1);
  });

  it("fits into the height that the keyboard leaves", async () => {
    await renderThemed(<ConfirmDialog {...createProps()} isVisible />);

    await fireEvent(screen.getByTestId("dialog-area"), "layout", {
      nativeEvent: { layout: { height: 332 } },
    });

    expect(screen.getByLabelText("Remove?")).toHaveStyle({ maxHeight: 300 });
  });

  it("renders nothing while it is hidden", async () => {
    await renderThemed(<ConfirmDialog {...createProps()} isVisible={false} />);

    expect(screen.queryByText("Remove?")).toBeNull();
  });
});

it("replaces a snackbar's message with the next one", async () => {
  function SnackbarButton({ text }: { text: string }) {
    const showSnackbar = useShowSnackbar();
    return <Button label={`Show ${text}`} onPress={() => showSnackbar(text)} />;
  }
  await renderThemed(
    <SnackbarHost>
      <SnackbarButton text="Saved" />
      <SnackbarButton text="Sent" />
    </SnackbarHost>,
  );

  await pressButton("Show Saved");
  await pressButton("Show Sent");

  expect(screen.getByText("Sent")).toBeOnTheScreen();
  expect(screen.queryByText("Saved")).toBeNull();
});
