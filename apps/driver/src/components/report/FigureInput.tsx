import { FIGURE_RULES, type FigureField, text } from "@haulpost/core";
import type { ComponentProps, ReactElement } from "react";
import { TextField } from "../../ui";

type TextFieldProps = ComponentProps<typeof TextField>;

interface Props extends Omit<TextFieldProps, "label" | "unit"> {
  field: FigureField;
  /** The keyboard's return key moves on, except in the last field. It also gives iOS's number pads a key. */
  isLast: boolean;
}

/** One figure of a report, with its label, unit and keyboard. */
export function FigureInput({ field, isLast, ...input }: Props): ReactElement {
  const { typedAs } = FIGURE_RULES[field];
  const { label, unit } = text.report.fields[field];
  return (
    <TextField
      label={label}
      unit={unit}
      {...(typedAs === "code" ? { autoCapitalize: "characters" } : { inputMode: typedAs })}
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      returnKeyType={isLast ? "done" : "next"}
      submitBehavior={isLast ? "blurAndSubmit" : "submit"}
      testID={`field-${field}`}
      {...input}
    />
  );
}
