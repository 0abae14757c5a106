import { text } from "@haulpost/core";
import type { ReactElement } from "react";
import { client } from "../../client";
import { Bubble, PageFrame, PillButton } from "../../ui";

interface Props {
  /** The draft was submitted and no refusal came, so its account may exist. */
  wasSubmitted: boolean;
  onSignIn: () => void;
}

const words = text.account.registration;

/** Comes before a saved draft, and shows none of it, since it may be someone else's. */
export function EarlierDraft({ wasSubmitted, onSignIn }: Props): ReactElement {
  const { resume, startOver } = client.registration;
  const footer = (
    <>
      {wasSubmitted && <PillButton label={words.toSignIn} onPress={onSignIn} />}
      <PillButton look={wasSubmitted ? "outlined" : "filled"} label={words.resume} onPress={resume} />
      <PillButton look="outlined" label={words.startOver} onPress={startOver} />
    </>
  );
  return (
    <PageFrame title={words.title} onBack={onSignIn} footer={footer} testID="earlier-draft">
      <Bubble own={false}>{wasSubmitted ? words.earlierSubmit : words.earlierDraft}</Bubble>
    </PageFrame>
  );
}
