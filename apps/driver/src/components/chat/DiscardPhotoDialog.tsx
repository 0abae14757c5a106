import { text } from "@haulpost/core";
import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { ConfirmDialog } from "../../ui";

/** Typed text is kept as a draft, but an attached photo is not. So leaving with one asks first. */
export function DiscardPhotoDialog({ hasPhoto }: { hasPhoto: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(hasPhoto, ({ data }) => setLeaving(data.action));

  if (leaving === null) return null;
  return (
    <ConfirmDialog
      visible
      {...text.chat.questions.leavePhoto}
      onConfirm={() => {
        setLeaving(null);
        navigation.dispatch(leaving);
      }}
      onCancel={() => setLeaving(null)}
    />
  );
}
