import type { LocalPhoto } from "@haulpost/client";
import { LIMITS, text } from "@haulpost/core";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import X from "lucide-react-native/icons/x";
import { useState, type ReactElement } from "react";
import { Keyboard, View } from "react-native";
import { Avatar, Composer, ErrorNote, ListRow, RoundButton } from "../../ui";
import { useChat, useDriver } from "../../use-client";
import { CameraProblem } from "../CameraProblem";
import { useAttempt } from "../use-attempt";
import { useCamera } from "../use-camera";
import { AttachedPhoto } from "./AttachedPhoto";
import { DiscardPhotoDialog } from "./DiscardPhotoDialog";

const { composer } = text.chat;

/** Writes a message: its text, which is kept as a draft, and at most one photo. */
export function MessageComposer({ channelId }: { channelId: string }): ReactElement {
  const driver = useDriver();
  const draft = useChat((chat) => chat.drafts[channelId] ?? "");
  const [photo, setPhoto] = useState<LocalPhoto | null>(null);
  const [isChoosing, setChoosing] = useState(false);
  const camera = useCamera({ kind: "chat", channelId }, ([taken = null]) => setPhoto(taken));
  const sending = useAttempt();

  const attach = (open: () => void): void => {
    setChoosing(false);
    open();
  };
  const send = (): void =>
    sending.run(async () => {
      await driver.chat.send(channelId, { text: draft, photo });
      setPhoto(null);
    });

  const toggleChoices = (): void => {
    Keyboard.dismiss();
    setChoosing(!isChoosing);
  };

  const { length } = draft.trim();
  const isTooLong = length > LIMITS.messageChars;
  return (
    <>
      <CameraProblem problem={camera.problem} />
      {isTooLong && <ErrorNote message={composer.tooLong(length)} />}
      {sending.problem !== null && <ErrorNote message={sending.problem} />}
      {photo && <AttachedPhoto photoId={photo.id} onRemove={() => setPhoto(null)} />}
      <DiscardPhotoDialog hasPhoto={photo !== null} />
      {/* Not a sheet: iOS cannot open its camera while one is closing. */}
      {isChoosing && (
        <View>
          <ListRow
            title={composer.takePhoto}
            leading={<Avatar icon={Camera} />}
            onPress={() => attach(camera.take)}
            testID="take-photo"
          />
          <ListRow
            title={composer.pickPhoto}
            leading={<Avatar icon={Images} />}
            onPress={() => attach(() => camera.pick(1))}
            testID="pick-photo"
          />
        </View>
      )}
      <Composer
        multiline
        label={composer.label}
        placeholder={photo ? composer.caption : composer.label}
        value={draft}
        onChangeText={(typed) => driver.chat.setDraft(channelId, typed)}
        canSend={(length > 0 || photo !== null) && !isTooLong && !sending.busy}
        onSend={send}
        onFocus={() => setChoosing(false)}
        leading={
          <RoundButton
            icon={isChoosing ? X : Camera}
            label={isChoosing ? text.common.cancel : composer.addPhoto}
            onPress={toggleChoices}
            testID="add-photo"
          />
        }
      />
    </>
  );
}
