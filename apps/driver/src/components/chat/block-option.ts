import { text } from "@haulpost/core";
import Ban from "lucide-react-native/icons/ban";
import { client } from "../../client";
import type { Attempt } from "../use-attempt";
import type { Option } from "./OptionSheet";

export const blockOption = (driver: { id: string; name: string }, attempt: Attempt): Option => ({
  label: text.chat.actions.block(driver.name),
  icon: Ban,
  question: text.chat.questions.block(driver.name),
  run: () => attempt.run(() => client.chat.setBlocked(driver.id, true)),
});
