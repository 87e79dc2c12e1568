import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { FormikProvider } from "formik";
import Joi from "joi";

import { Button } from "../../../src/components/Button";
import { CodeField } from "../../../src/components/forms/CodeField";
import { NumberStepper } from "../../../src/components/forms/NumberStepper";
import { SwitchField } from "../../../src/components/forms/SwitchField";
import { TextField } from "../../../src/components/forms/TextField";
import {
  createDigitCodeSchema,
  createIntegerSchema,
  EMAIL_SCHEMA,
  NAME_SCHEMA,
} from "../../../src/core/forms/fieldSchemas";
import { useSchemaForm } from "../../../src/core/forms/useSchemaForm";
import { renderThemed } from "../renderThemed";

const SCHEMA = Joi.object({
  name: NAME_SCHEMA.invalid("admin"),
  email: EMAIL_SCHEMA,
  code: createDigitCodeSchema(6),
  minutes: createIntegerSchema(10, 120),
});
const VALUES = { name: "Mia", email: "a@example.com", code: "000000", minutes: 30, isOn: false };

type Props = {
  onSubmit?: (values: typeof VALUES) => void;
  getErrorMessage?: (fieldName: string, errorType: string) => string;
};

function SampleForm({ onSubmit, getErrorMessage }: Props) {
  const form = useSchemaForm({
    schema: SCHEMA,
    initialValues: VALUES,
    getErrorMessage,
    onSubmit: (values) => onSubmit?.(values),
  });

  return (
    <FormikProvider value={form}>
      <TextField name="name" label="Name" hint="A nickname is fine." />
      <TextField name="email" label="E-mail" />
      <CodeField name="code" label="Code" />
      <NumberStepper name="minutes" label="Play" min={10} max={120} step={5} unit="min" />
      <SwitchField name="isOn" title="Voice" />
      <Button label="Save" onPress={form.submitForm} />
    </FormikProvider>
  );
}

function enterText(label: string, text: string) {
  return fireEvent.changeText(screen.getByLabelText(label), text);
}

function pressButton(name: string) {
  return userEvent.press(screen.getByRole("button", { name }));
}

it("submits the values as the schema converts them", async () => {
  const onSubmit = jest.fn();
  await renderThemed(<SampleForm onSubmit={onSubmit} />);

  await enterText("E-mail", " B@Example.com");
  await enterText("Play", "٤٥");
  await userEvent.press(screen.getByRole("switch", { name: "Voice" }));
  await pressButton("Save");

  expect(onSubmit).toHaveBeenCalledWith({
    ...VALUES,
    email: "b@example.com",
    minutes: 45,
    isOn: true,
  });
});

it.each([
  ["Name", " ", "Please fill this in."],
  ["Name", "a".repeat(41), "Use 40 characters or fewer."],
  ["Name", "admin", "Please check this."],
  ["E-mail", "a@", "Enter an e-mail address, like name@example.com."],
  ["Code", "12", "Enter all 6 characters."],
  ["Play", "12.5", "Enter a whole number."],
  ["Play", "9", "Choose 10 or more."],
  ["Play", "121", "Choose 120 or less."],
])("rejects %s %j beside the field", async (label, text, expectedMessage) => {
  const onSubmit = jest.fn();
  await renderThemed(<SampleForm onSubmit={onSubmit} />);

  await enterText(label, text);
  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  expect(onSubmit).not.toHaveBeenCalled();
});

it("shows the caller's message when a field loses focus", async () => {
  await renderThemed(<SampleForm getErrorMessage={(field, type) => `${field} ${type}`} />);

  await userEvent.type(screen.getByLabelText("E-mail"), "@");

  expect(screen.getByRole("alert")).toHaveTextContent("email string.email");
});

it("removes the separators of a pasted code", async () => {
  await renderThemed(<SampleForm />);

  await enterText("Code", " ١٢٣ 456 ");

  expect(screen.getByLabelText("Code")).toHaveDisplayValue("123456");
});

it.each([
  ["32", "Increase Play", "35"],
  ["32", "Decrease Play", "30"],
  ["500", "Decrease Play", "120"],
  ["", "Increase Play", "10"],
])("steps from %j with %s to %s", async (text, buttonName, expectedValue) => {
  await renderThemed(<SampleForm />);

  await enterText("Play", text);
  await pressButton(buttonName);

  expect(screen.getByLabelText("Play")).toHaveDisplayValue(expectedValue);
});
