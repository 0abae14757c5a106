import type { LucideIcon } from "lucide-react-native";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Glyph, ListRow, Question, Sheet } from "../../ui";

export interface Option {
  label: string;
  hint?: string;
  icon: LucideIcon;
  /** Asked before it runs. Such an option is shown in red. */
  question?: { title: string; message: string; confirmLabel: string };
  run: () => void;
}

interface Props {
  title: string;
  /** Those that do not apply may be left as false or empty. */
  options: (Option | false | null | undefined)[];
  onClose: () => void;
}

/** A short menu. Mount it to show it. */
export function OptionSheet({ title, options, onClose }: Props): ReactElement {
  const [asked, setAsked] = useState<Option | null>(null);
  const offered = options.filter((option) => !!option);
  const choose = (option: Option): void => {
    onClose();
    option.run();
  };

  if (asked?.question) {
    return (
      <Sheet visible title={asked.question.title} onClose={onClose} testID="option-sheet">
        <Question {...asked.question} onConfirm={() => choose(asked)} onCancel={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet visible title={title} onClose={onClose} testID="option-sheet">
      <View>
        {offered.map((option, index) => {
          const ink = option.question ? "brandText" : "text";
          return (
            <ListRow
              key={index}
              title={option.label}
              subtitle={option.hint}
              titleInk={ink}
              lines={2}
              leading={<Glyph icon={option.icon} ink={ink} />}
              last={index === offered.length - 1}
              onPress={() => (option.question ? setAsked(option) : choose(option))}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
